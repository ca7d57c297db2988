import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './styles';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useProfile } from '../../hooks/useProfile';
import { getInitials, joinDetails } from '../../utils/formatting';

export function ProfileHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const profile = useProfile();
  return (
    <Row gap="md" style={styles.identity}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="heading" color="onGold" allowFontScaling={false}>
          {getInitials(profile.name)}
        </Text>
      </View>
      <Column fill>
        <Text role="heading" variant="title" color="onGradient" numberOfLines={2}>
          {profile.name}
        </Text>
        <Text variant="small" color="onGradientMuted">
          {joinDetails(t(`account.roles.${profile.role}`), profile.department?.name)}
        </Text>
      </Column>
    </Row>
  );
}
