import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from './Footer';
import { Header } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { createStylesHook } from '../../theme';

interface ScreenFrameProps {
  title?: string;
  collapsedTitle?: string;
  headerActions?: ReactNode;
  /** Shown on the gradient, below the title. */
  headerContent?: ReactNode;
  /** A row of main actions that stays above the keyboard and the safe area. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Renders a fixed header and footer around `children`, which must include the `OfflineBanner`. */
export function ScreenFrame({
  title,
  collapsedTitle,
  headerActions,
  headerContent,
  footer,
  children,
}: ScreenFrameProps) {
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
      <Header
        title={title}
        collapsedTitle={collapsedTitle}
        actions={headerActions}
        onBack={isTab ? undefined : navigation.goBack}
      >
        {headerContent}
      </Header>
      {children}
      {footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

export type ScreenProps = Omit<ScreenFrameProps, 'collapsedTitle'>;

export function Screen({ children, ...frameProps }: ScreenProps) {
  const styles = useStyles();
  return (
    <ScreenFrame {...frameProps}>
      <OfflineBanner />
      <View style={styles.body}>{children}</View>
    </ScreenFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
