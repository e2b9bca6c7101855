import { formatCoordinates } from '@tidyround/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet } from 'react-native';
import type { NewSpotFlow } from '../../hooks/newSpot/useNewSpot';
import { originOf, regionWords } from '../../places/placeWords';
import { AppText } from '../common/AppText';
import { Glyph } from '../common/Glyph';
import { Column, Row } from '../common/Layout';

/** Where the pin is, and how it got there. */
export function PlaceFacts({ flow: { place, check, pin } }: { flow: NewSpotFlow }) {
  if (!place) return null;
  const origin = originOf(place, pin.position);
  return (
    <Row aria-live="polite" style={styles.row}>
      <Glyph icon={MapPin} tone="link" size={24} />
      <Column grow gap="none">
        <AppText variant="strong">{regionWords(check.region)}</AppText>
        <AppText variant="secondary">{formatCoordinates(place.point)}</AppText>
        {origin ? <AppText variant="secondary">{origin}</AppText> : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 12 } });
