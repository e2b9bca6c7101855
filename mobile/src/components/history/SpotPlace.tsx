import { boundsAround, formatCoordinates } from '@tidyround/core';
import { regionById } from '@tidyround/core/regions';
import MapIcon from 'lucide-react-native/icons/map';
import { StyleSheet } from 'react-native';
import { useLocationMode } from '../../hooks/location/useLocationMode';
import { useShowOnMap } from '../../hooks/spots/useMapRequests';
import type { ShownSpot } from '../../offline/shown';
import { formatDate } from '../../text/dates';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';

const STREETS_AROUND_M = 150;

/** Where a spot is, and since when it has been known. */
export function SpotPlace({ spot, now }: { spot: ShownSpot; now: Date }) {
  const hasMap = useLocationMode().mode === 'device' && !spot.hidden;
  const showOnMap = useShowOnMap();
  const created = !spot.pinOnly && `Created ${formatDate(spot.created_at, now)}`;
  const origin = [regionById(spot.region_id)?.name, created].filter(Boolean).join(' · ');
  return (
    <Column gap="none">
      {origin ? <AppText variant="secondary">{origin}</AppText> : null}
      <Row spread>
        <AppText variant="secondary" selectable>
          {formatCoordinates(spot)}
        </AppText>
        {hasMap && (
          <Button
            compact
            variant="link"
            icon={MapIcon}
            label="Map"
            spokenLabel="Show on map"
            onPress={() => showOnMap(boundsAround(spot, STREETS_AROUND_M))}
            style={styles.link}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -12, marginRight: -8 } });
