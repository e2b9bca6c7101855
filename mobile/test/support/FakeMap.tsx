import { fireEvent, screen } from '@testing-library/react-native';
import type { Bounds, Point } from '@tidyround/core';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import type { MapProps } from '../../src/device/map';

/** Draws each pin and cluster as a labelled button. `fakeMap` emits the map's own events. */
export function FakeMap({ ref, initialBounds, pins, clusters = [], ...props }: MapProps) {
  const [bounds, setBounds] = useState(initialBounds);
  const report = useEffectEvent((shown: Bounds) => props.onBoundsChange?.(shown));
  useImperativeHandle(ref, () => ({ show: setBounds }), []);
  useEffect(() => {
    report(bounds);
  }, [bounds]);

  return (
    <View
      testID="map"
      bounds={bounds}
      onRegionChange={setBounds}
      onTap={props.onPress}
      onPinDrag={props.placement?.onMove}
    >
      {pins.map(({ id, label }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={label}
          onPress={() => props.onPinsPress?.([id])}
        />
      ))}
      {clusters.map(cluster => (
        <Pressable
          key={`${cluster.lat},${cluster.lng}`}
          role="button"
          aria-label={cluster.label}
          onPress={() => props.onClusterPress?.(cluster)}
        />
      ))}
    </View>
  );
}

const shownMap = () => screen.getByTestId('map');

export const fakeMap = {
  bounds: (): Bounds => shownMap().props.bounds,
  tap: (point: Point) => fireEvent(shownMap(), 'tap', point),
  moveTo: (bounds: Bounds) => fireEvent(shownMap(), 'regionChange', bounds),
  dragPinTo: (point: Point) => fireEvent(shownMap(), 'pinDrag', point),
};
