import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { QueryFallback } from './QueryFallback';
import { type QueryStatus, RefreshFailureNotice } from './RefreshFailureNotice';
import { ScrollBody } from './ScrollBody';
import { useRefreshControl } from './useRefreshControl';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { QueueItem } from '../../redux/sendQueue/types';
import { listLoadedItems, MAX_SHORT_LIST_PAGES, type Page } from '../../services/pagination';
import { sizes, spacing, useTheme } from '../../theme';
import { PendingCard } from '../sendQueue/PendingCard';
import type { SkeletonShape } from '../skeleton/shapes';
import { Button } from '../ui/Button';
import { StateMessage, type StateMessageProps } from '../ui/StateMessage';

const PRELOAD_SCREEN_COUNT = 2;

interface PagedQuery<Item> extends QueryStatus {
  currentData?: { pages: Page<Item>[] };
  hasNextPage: boolean;
  requestId?: string;
  fetchNextPage(): unknown;
  refetch(options?: { refetchCachedPages: boolean }): unknown;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactElement;
  /** Unsent writes that create items of this list. They are shown above it. */
  pendingItems?: QueueItem[];
  emptyState: StateMessageProps;
  errorTitle: string;
  skeleton?: SkeletonShape;
}

/**
 * Keeps a request for the next page pending until the list grows or the query fails, because `fetchNextPage`
 * is ignored during a refetch.
 */
function useNextPageRequest(query: PagedQuery<unknown>, lastItemId: string | undefined): () => void {
  const { error, fetchNextPage, hasNextPage, isFetching, requestId } = query;
  const [reachedItemId, setReachedItemId] = useState<string>();
  const isRequested = lastItemId !== undefined && lastItemId === reachedItemId;
  const shouldFetch = isRequested && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage();
    }
    // `requestId` is a dependency, because a refetch can start and end between two renders.
  }, [fetchNextPage, requestId, shouldFetch]);
  return () => setReachedItemId(lastItemId);
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!query.hasNextPage) {
    return null;
  }
  if (query.isFetching) {
    return (
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={styles.spinner} />
    );
  }
  return <Button label={t('common.loadMore')} variant="plain" onPress={query.fetchNextPage} />;
}

/** Renders an infinite list with its loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  pendingItems = [],
  emptyState,
  errorTitle,
  skeleton,
}: PagedListProps<Item>) {
  const items = useMemo(() => listLoadedItems(query.currentData), [query.currentData]);
  const requestNextPage = useNextPageRequest(query, items?.at(-1)?.id);
  const isLongList = (query.currentData?.pages.length ?? 0) > MAX_SHORT_LIST_PAGES;
  const reloadFirstPage = () => query.refetch({ refetchCachedPages: false });
  const refreshControl = useRefreshControl(reloadFirstPage);
  const paddingBottom = useBottomInset() + sizes.floatingButton + spacing.xxxl;
  const pendingCards = pendingItems
    .filter(({ id }) => !items?.some(item => item.id === id))
    .map(item => <PendingCard key={item.id} item={item} />);

  if (!items) {
    return (
      <ScrollBody>
        {pendingCards}
        <QueryFallback query={query} errorTitle={errorTitle} skeleton={skeleton} />
      </ScrollBody>
    );
  }
  if (items.length === 0) {
    return (
      <ScrollBody query={query}>
        {pendingCards.length > 0 ? pendingCards : <StateMessage {...emptyState} />}
      </ScrollBody>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      onStartReached={() => isLongList && reloadFirstPage()}
      onStartReachedThreshold={PRELOAD_SCREEN_COUNT}
      onEndReachedThreshold={PRELOAD_SCREEN_COUNT}
      onEndReached={requestNextPage}
      // Without this, FlashList keeps its offset and hides an item that is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          <RefreshFailureNotice query={query} />
          {pendingCards.map(card => (
            <View key={card.key} style={styles.item}>
              {card}
            </View>
          ))}
        </>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  spinner: { height: sizes.control },
});
