import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { type QueryStatus, RefreshFailureNotice } from './RefreshFailureNotice';
import { useRefreshControl } from './useRefreshControl';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../theme';

interface ScrollBodyProps {
  /** The query whose data is shown. It enables pull to refresh. */
  query?: QueryStatus;
  ref?: Ref<ScrollView>;
  onContentSizeChange?(): void;
  children: ReactNode;
}

export function ScrollBody({ query, children, ...scrollViewProps }: ScrollBodyProps) {
  const paddingBottom = useBottomInset() + spacing.lg;
  const refreshControl = useRefreshControl(query?.refetch);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...scrollViewProps}
    >
      {query && <RefreshFailureNotice query={query} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
