import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../theme';
import { GradientFill } from '../ui/GradientFill';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

// At this scale, one line is still lower than the buttons beside it.
const MAX_COLLAPSED_FONT_SCALE = 1.3;

/** Renders a gradient with rounded lower corners. */
export function HeaderSurface({ style, children, ...viewProps }: ViewProps) {
  return (
    <View style={[styles.surface, style]} {...viewProps}>
      <GradientFill />
      {children}
    </View>
  );
}

interface HeaderProps {
  title?: string;
  /** Covers the title without changing the header's height. */
  collapsedTitle?: string;
  actions?: ReactNode;
  onBack?(): void;
  children?: ReactNode;
}

export function Header({ title, collapsedTitle, actions, onBack, children }: HeaderProps) {
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  return (
    <HeaderSurface style={[!children && styles.titleOnly, { paddingTop }]}>
      {title ? (
        <Row gap="md" style={styles.titleRow}>
          {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
          <View style={styles.titles}>
            <Text
              role="heading"
              variant="heading"
              color="onGradient"
              numberOfLines={2}
              style={Boolean(collapsedTitle) && styles.coveredTitle}
            >
              {title}
            </Text>
            {collapsedTitle ? (
              <View aria-hidden style={styles.collapsedTitle}>
                <Text
                  variant="subheading"
                  color="onGradient"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_COLLAPSED_FONT_SCALE}
                >
                  {collapsedTitle}
                </Text>
              </View>
            ) : null}
          </View>
          {actions ? <Row gap="sm">{actions}</Row> : null}
        </Row>
      ) : null}
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  surface: {
    zIndex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
  titleOnly: { paddingBottom: spacing.md },
  titleRow: { minHeight: sizes.touchTarget },
  titles: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  coveredTitle: { opacity: 0 },
  collapsedTitle: { position: 'absolute', inset: 0, justifyContent: 'center' },
});
