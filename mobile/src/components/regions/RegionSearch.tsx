import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRegionSearch } from '../../hooks/location/useRegionSearch';
import { space } from '../../styles/metrics';
import { Field } from '../common/Field';
import { Column } from '../common/Layout';
import { LinkRow } from '../common/LinkRow';
import { Notice } from '../common/Notice';

interface RegionSearchProps {
  chosenId?: string | null;
  onPick(regionId: string): void;
  /** Shown above the field. */
  children?: ReactNode;
}

export function RegionSearch({ chosenId, onPick, children }: RegionSearchProps) {
  const { text, setText, matches } = useRegionSearch();
  return (
    <>
      <Column style={styles.padded}>
        {children}
        <Field
          label="Region, country or city"
          value={text}
          onChangeText={setText}
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
        />
      </Column>
      <FlashList
        data={matches}
        keyExtractor={region => region.id}
        renderItem={({ item }) => (
          <LinkRow
            label={item.name}
            detail={item.city ? `${item.country_name} · includes ${item.city}` : item.country_name}
            icon={MapPin}
            endIcon={item.id === chosenId ? Check : null}
            onPress={() => onPick(item.id)}
          />
        )}
        ListEmptyComponent={
          text.trim() ? (
            <Notice
              icon={SearchX}
              title="No region found"
              message="Try the nearest large city, or the country."
            />
          ) : (
            <Notice
              icon={Globe}
              message="Lists and statistics follow the region you choose. You can report litter anywhere."
            />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.padded}
      />
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.m, paddingBottom: space.s },
});
