import { View } from 'react-native';

import { AccountHeading } from '../../components/accounts/AccountHeading';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useProfile } from '../../hooks/useProfile';
import { createStylesHook, radii, spacing } from '../../theme';
import { getInitials } from '../../utils/formatting';

export function ProfileHeader() {
  const styles = useStyles();
  const profile = useProfile();
  return (
    <Row gap="md" style={styles.row}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="heading" color="onGold" allowFontScaling={false}>
          {getInitials(profile.name)}
        </Text>
      </View>
      <Column fill>
        <AccountHeading user={profile} />
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  avatar: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.gold,
  },
}));
