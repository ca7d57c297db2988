import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '../theme';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

/** Renders the logo, name and tagline, for use on the gradient. */
export function Brand({ compact }: { compact?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.brand, compact && styles.compactBrand]}>
      <View style={[styles.logoAndName, compact && styles.compactLogoAndName]}>
        <View style={[styles.logo, compact && styles.compactLogo]}>
          <Icon name="car-sport" size={compact ? 26 : 48} color="onGold" />
        </View>
        <Text variant={compact ? 'title' : 'display'} color="onGradient">
          {t('common.appName')}
        </Text>
      </View>
      <Text color="onGradientMuted">{t('account.signIn.tagline')}</Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  logoAndName: { alignItems: 'center', gap: spacing.sm },
  logo: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.header,
    backgroundColor: colors.gold,
  },
  compactBrand: { alignItems: 'flex-start', paddingTop: spacing.sm, paddingBottom: spacing.md },
  compactLogoAndName: { flexDirection: 'row', gap: spacing.md },
  compactLogo: { width: 44, height: 44, borderRadius: radii.tile },
}));
