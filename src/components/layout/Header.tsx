import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { GradientFill } from '../ui/GradientFill';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface HeaderProps {
  title?: string;
  actions?: ReactNode;
  onBack?(): void;
  children?: ReactNode;
}

export function Header({ title, actions, onBack, children }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  return (
    <View style={[styles.header, Boolean(children) && styles.extended, { paddingTop }]}>
      <GradientFill />
      {title ? (
        <Row gap="md" style={styles.titleRow}>
          {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
          <Text role="heading" variant="heading" color="onGradient" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {actions}
        </Row>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    zIndex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.gradientStart,
    overflow: 'hidden',
  },
  extended: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  titleRow: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
}));
