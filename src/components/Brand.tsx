import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '../theme';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

/** The logo, name and tagline, for use on the gradient. */
export function Brand() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.brand}>
      <View style={styles.logo}>
        <Icon name="car-sport" size={48} color="onGold" />
      </View>
      <Text variant="display" color="onGradient">
        {t('common.appName')}
      </Text>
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
    padding: spacing.xxl,
  },
  logo: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.header,
    backgroundColor: colors.gold,
  },
}));
