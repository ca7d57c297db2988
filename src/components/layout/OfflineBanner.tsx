import { useTranslation } from 'react-i18next';

import { selectIsOnline } from '../../redux/deviceListeners';
import { useAppSelector } from '../../redux/hooks';
import { createStylesHook, radii, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) {
    return null;
  }
  return (
    <Row gap="sm" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="onGradient" />
      <Text variant="smallStrong" color="onGradient">
        {t('common.offline')}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // Extends under the header, to fill the gaps beside its rounded corners.
  banner: {
    marginTop: -radii.header,
    paddingTop: radii.header + spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.inverseSurface,
  },
}));
