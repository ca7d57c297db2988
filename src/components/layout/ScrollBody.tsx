import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { type QueryStatus, RefreshFailureNotice } from './RefreshFailureNotice';
import { useRefreshControl } from './useRefreshControl';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../theme';
import { FieldScrollView, type FieldScrollViewHandle } from '../ui/FieldScrollView';

interface ScrollBodyProps {
  /** The query whose data is shown. It enables pull to refresh. */
  query?: QueryStatus;
  ref?: Ref<FieldScrollViewHandle>;
  onContentSizeChange?(): void;
  children: ReactNode;
}

export function ScrollBody({ query, children, ...scrollViewProps }: ScrollBodyProps) {
  const paddingBottom = useBottomInset() + spacing.lg;
  const refreshControl = useRefreshControl(query?.refetch);
  return (
    <FieldScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...scrollViewProps}
    >
      {query && <RefreshFailureNotice query={query} />}
      {children}
    </FieldScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
