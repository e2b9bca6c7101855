import { useNavigation } from '@react-navigation/native';
import { NEARBY_RADIUS_M } from '@tidyround/core';
import Globe from 'lucide-react-native/icons/globe';
import ListFilter from 'lucide-react-native/icons/list-filter';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/common/useNow';
import { type Scope, useSpotBrowser } from '../../hooks/spots/useSpotBrowser';
import { NO_POSITION, NO_SPOTS_YET, listFacts } from '../../places/spotWords';
import { space } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { Notice } from '../common/Notice';
import { PagedList } from '../common/PagedList';
import { SpotCard } from './SpotCard';
import { SpotFilterChips } from './SpotFilterChips';

const ORDER = {
  nearby: `Within ${NEARBY_RADIUS_M / 1000} km, nearest first`,
  region: 'Latest update first',
};

/** The spots nearby or in the chosen region. `notices` scroll away with the list. */
export function SpotBrowser({ scope, notices }: { scope: Scope; notices?: ReactNode }) {
  const navigation = useNavigation();
  const now = useNow();
  const { query, listKey, centre, locator, filters, setFilters } = useSpotBrowser(scope);

  if (!query && scope === 'region') {
    return (
      <Column style={styles.inset}>
        {notices}
        <Notice
          icon={Globe}
          message="Choose a region to see its spots."
          action={{ label: 'Choose region', onPress: () => navigation.navigate('RegionPicker') }}
        />
      </Column>
    );
  }
  if (!query) {
    return locator.failed ? (
      <Notice
        icon={LocateOff}
        message={NO_POSITION}
        action={{ label: 'Retry', onPress: locator.locate }}
      />
    ) : (
      <Notice message="Finding your position…" />
    );
  }

  const noneMatch = {
    icon: ListFilter,
    message: 'No spots match these filters.',
    action: { label: 'Clear filters', onPress: () => setFilters({}) },
  };
  const isFiltered = filters.status || filters.savedOnly;
  return (
    <>
      <View style={styles.inset}>
        <SpotFilterChips filters={filters} onChange={setFilters} />
      </View>
      <PagedList
        // Another list starts from its top.
        key={listKey}
        query={query}
        keyOf={spot => spot.id}
        renderItem={spot => <SpotCard spot={spot} facts={listFacts(spot, now, centre)} />}
        header={
          <Column>
            {notices}
            {query.data?.length ? <AppText variant="secondary">{ORDER[scope]}</AppText> : null}
          </Column>
        }
        empty={isFiltered ? noneMatch : { icon: MapPinPlus, message: NO_SPOTS_YET }}
      />
    </>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.m } });
