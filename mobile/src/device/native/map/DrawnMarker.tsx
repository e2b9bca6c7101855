import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';

export const ANCHORS = { tip: { x: 0.5, y: 1 }, centre: { x: 0.5, y: 0.5 } };
export const LAYERS = { position: 1, spots: 2, highlighted: 3, placement: 4 };

const DRAWING_MS = 500;

/**
 * Google shows a picture of a marker's view. Retaking it on every frame makes the map stutter, and
 * never retaking it can leave it blank, so this stops once the view is drawn. A marker whose look
 * changes needs a new `key`.
 */
export function DrawnMarker({ label, children, ...marker }: MapMarkerProps & { label: string }) {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      role="button"
      accessibilityLabel={label}
      stopPropagation
      tracksViewChanges={!drawn}
      {...marker}
    >
      {/* Android sizes the picture by the first child, so that must not be flattened away. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}
