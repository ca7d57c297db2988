import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { createStylesHook, spacing } from '../../theme';

interface ScreenProps {
  title?: string;
  headerActions?: ReactNode;
  /** Shown on the gradient, below the title. */
  headerContent?: ReactNode;
  /** A row of main actions that stays above the keyboard and the safe area. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, headerActions, headerContent, footer, children }: ScreenProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    // The negative offset lets the keyboard cover the footer's safe-area padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={styles.screen}
    >
      <Header title={title} actions={headerActions} onBack={isTab ? undefined : navigation.goBack}>
        {headerContent}
      </Header>
      <OfflineBanner />
      <View style={styles.body}>{children}</View>
      {footer && <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
