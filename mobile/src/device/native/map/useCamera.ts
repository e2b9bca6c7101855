import type { Bounds } from '@tidyround/core';
import { useCallback, useImperativeHandle, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type MapView from 'react-native-maps';
import type { Region } from 'react-native-maps';
import type { MapProps } from '../../map';
import { toBounds, toViewport, withPadding } from './geometry';

const MOVE_MS = 400;

export function useCamera({ ref, initialBounds, padding, onBoundsChange }: MapProps) {
  const map = useRef<MapView>(null);
  const restingAt = useRef<Bounds>(null);
  const movingTo = useRef<Bounds>(null);
  const height = useRef(0);

  const show = useCallback((bounds: Bounds) => {
    movingTo.current = bounds;
    map.current?.animateToRegion(toViewport(bounds), MOVE_MS);
  }, []);
  useImperativeHandle(ref, () => ({ show }), [show]);

  const cameraProps = {
    ref: map,
    // A map that is rebuilt opens where the last one stood.
    initialRegion: toViewport(restingAt.current ?? initialBounds),
    onLayout(event: LayoutChangeEvent) {
      height.current = event.nativeEvent.layout.height;
    },
    onMapReady() {
      if (!restingAt.current) onBoundsChange?.(initialBounds);
      // Google drops a move that is asked for before it is ready.
      if (movingTo.current) show(movingTo.current);
    },
    onRegionChangeComplete(viewport: Region) {
      movingTo.current = null;
      restingAt.current = toBounds(viewport);
      onBoundsChange?.(withPadding(restingAt.current, height.current, padding));
    },
  };
  return { show, cameraProps };
}
