import { DUPLICATE_RADIUS_M, type Point } from '@tidyround/core';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/context';
import { useNow } from '../../hooks/common/useNow';
import type { Candidate } from '../../places/candidates';
import { placingView } from '../../places/framing';
import { pinsAround } from '../../places/markers';
import { radius } from '../../styles/metrics';

function stayPut() {}

/** A picture of where the matches lie around a report. The cards say the same in words. */
export function MatchesMap({ point, matches }: { point: Point; matches: Candidate[] }) {
  const { Map } = useDevice();
  const now = useNow();
  return (
    <View style={styles.frame}>
      <Map
        initialBounds={placingView(point)}
        pins={pinsAround(matches, [], now)}
        placement={{ point, radiusM: DUPLICATE_RADIUS_M, onMove: stayPut }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 240,
    overflow: 'hidden',
    borderRadius: radius.card,
    pointerEvents: 'box-only',
  },
});
