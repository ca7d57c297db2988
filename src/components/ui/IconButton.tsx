import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createStylesHook, radii, sizes, spacing } from '../../theme';

const MAX_BADGE_COUNT = 99;
const ICON_COLORS = { onGradient: 'onGradient', secondary: 'primary', plain: 'neutral' } as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'onGradient',
  badgeCount = 0,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label} (${badgeCount})` : label}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="captionStrong" color="onGold">
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onGradient: { backgroundColor: colors.gradientOverlay },
  secondary: { backgroundColor: tints.primary },
  plain: {},
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.gold,
  },
}));
