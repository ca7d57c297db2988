import type { ReactNode, Ref } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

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

export function useBodyStyle(): StyleProp<ViewStyle> {
  return [styles.content, { paddingBottom: useBottomInset() + spacing.lg }];
}

export function ScrollBody({ query, children, ...scrollViewProps }: ScrollBodyProps) {
  const bodyStyle = useBodyStyle();
  const refreshControl = useRefreshControl(query?.refetch);
  return (
    <FieldScrollView refreshControl={refreshControl} contentContainerStyle={bodyStyle} {...scrollViewProps}>
      {query && <RefreshFailureNotice query={query} />}
      {children}
    </FieldScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
