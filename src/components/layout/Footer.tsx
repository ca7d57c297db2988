import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, spacing } from '../../theme';
import { registerFooterHeight } from '../ui/footerHeight';

export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [contentHeight, setContentHeight] = useState(0);

  useFocusEffect(useCallback(() => registerFooterHeight(contentHeight), [contentHeight]));

  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
      <View style={styles.content} onLayout={event => setContentHeight(event.nativeEvent.layout.height)}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flexDirection: 'row', gap: spacing.md },
}));
