import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../theme';
import { type QueryStatus, RefreshFailureNotice } from './RefreshFailureNotice';
import { useRefreshControl } from './useRefreshControl';

interface ScrollBodyProps {
  /** The query whose data is shown. It enables pull to refresh. */
  query?: QueryStatus;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export function ScrollBody({ query, ref, children }: ScrollBodyProps) {
  const paddingBottom = useBottomInset() + spacing.lg;
  const refreshControl = useRefreshControl(query?.refetch);
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {query && <RefreshFailureNotice query={query} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
