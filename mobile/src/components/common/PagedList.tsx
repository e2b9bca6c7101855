import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Loadable, Paged } from '../../hooks/common/loadable';
import { useHeldWhileCovered } from '../../hooks/common/useHeldWhileCovered';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import { space } from '../../styles/metrics';
import { Button } from './Button';
import { Notice, type NoticeProps } from './Notice';
import { NotLoaded } from './QueryState';
import { StaleBanner } from './StaleBanner';

interface PagedListProps<Item> {
  query: Loadable<Item[]> & Partial<Paged<Item>>;
  keyOf(item: Item): string;
  /** Rows are recycled, so a row keeps no state of its own. */
  renderItem(item: Item, index: number): ReactElement;
  typeOf?(item: Item): string;
  header?: ReactNode;
  empty: NoticeProps;
  /** Leaves no gap between rows. */
  joined?: boolean;
  /** False leaves the next page to "Show more". */
  loadsOnSight?: boolean;
  listRef?: Ref<FlashListRef<Item>>;
}

function Gap() {
  return <View style={styles.gap} />;
}

/** A virtualised list with its loading, empty, failed and offline states, paging and pull to refresh. */
export function PagedList<Item>({
  query,
  keyOf,
  renderItem,
  typeOf,
  header,
  empty,
  joined,
  loadsOnSight = true,
  listRef,
}: PagedListProps<Item>) {
  const pull = usePullToRefresh(query.refetch);
  const loadMore = query.hasMore ? query.loadMore : undefined;
  return useHeldWhileCovered(
    <FlashList
      ref={listRef}
      data={query.data}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={joined ? undefined : Gap}
      ListHeaderComponent={
        <View>
          {query.data && <StaleBanner query={query} style={styles.aboveRows} />}
          {header ? <View style={[styles.header, styles.aboveRows]}>{header}</View> : null}
        </View>
      }
      ListEmptyComponent={query.data ? <Notice {...empty} /> : <NotLoaded query={query} />}
      ListFooterComponent={
        loadMore && (
          <Button variant="link" label="Show more" busy={query.isFetching} onPress={loadMore} />
        )
      }
      onEndReached={() => loadsOnSight && loadMore?.()}
      // New rows arrive at the top, where they should be seen, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...pull}
    />,
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.m, paddingTop: space.xs, paddingBottom: space.m },
  header: { gap: space.m },
  aboveRows: { marginBottom: space.s },
  gap: { height: space.s },
});
