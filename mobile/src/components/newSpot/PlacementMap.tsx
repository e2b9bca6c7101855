import type { Point } from '@tidyround/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../device/context';
import type { NewSpotFlow } from '../../hooks/newSpot/useNewSpot';
import { usePlacementMap } from '../../hooks/newSpot/usePlacementMap';
import { useScreenInsets } from '../../hooks/common/useScreenInsets';
import { accuracyWords } from '../../places/placeWords';
import { space } from '../../styles/metrics';
import { MapButton } from '../map/MapButton';
import { MapHint } from '../map/MapHint';

/** The title bar, one whole match and the footer. */
const ROOM_FOR_A_MATCH = 390;
const LEAST_HEIGHT = 170;
const LARGEST_SHARE = 0.42;

/** The same with or without matches, so the map never shifts under a finger. */
function mapHeight(usable: number): number {
  return Math.max(LEAST_HEIGHT, Math.min(usable - ROOM_FOR_A_MATCH, usable * LARGEST_SHARE));
}

function hintFor({ place, pin }: NewSpotFlow, isRough: boolean): string | null {
  if (isRough) return 'Tap again to place it exactly';
  if (place) return null;
  return pin.locating ? 'Finding you… or tap the map' : 'Tap the map where the litter is';
}

export function PlacementMap({ flow, around }: { flow: NewSpotFlow; around?: Point }) {
  const { Map } = useDevice();
  const insets = useScreenInsets();
  const usable = useWindowDimensions().height - insets.top - insets.bottom;
  const { props, isRough } = usePlacementMap(flow, around);
  const hint = hintFor(flow, isRough);
  const accuracy = flow.pin.position && `± ${accuracyWords(flow.pin.position.accuracyM)}`;

  return (
    <View style={{ height: mapHeight(usable) }}>
      <Map {...props} />
      <View style={styles.hint}>{hint ? <MapHint>{hint}</MapHint> : null}</View>
      {flow.pin.usesDevice && (
        <MapButton
          label={['Use my position', accuracy].filter(Boolean).join(', ')}
          words={accuracy ?? null}
          icon={LocateFixed}
          busy={flow.pin.locating}
          onPress={flow.pin.moveToDevice}
          style={styles.locate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: space.s,
    left: space.m,
    right: space.m,
    pointerEvents: 'none',
  },
  locate: { position: 'absolute', right: space.m, bottom: 12 },
});
