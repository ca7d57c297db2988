import { useContext, useLayoutEffect } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { RepeatTapGuardContext } from './RepeatTapShield';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { type ColorName, createStylesHook, radii, shadows, sizes, spacing, useTheme } from '../../theme';

export type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'plain' | 'onGradient';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onGradient',
  secondary: 'primary',
  neutral: 'neutral',
  danger: 'danger',
  plain: 'primary',
  onGradient: 'onGradient',
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  compact?: boolean;
  /** Shares the width of a row with its siblings. Large text then takes the icon's space. */
  fill?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  fill,
  isBusy,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const color = LABEL_COLORS[variant];
  const isIconHidden = isBusy || (fill && hasLargeText);
  const repeatTapGuard = useContext(RepeatTapGuardContext);
  // The next action often replaces a button when its work ends, while the user is still tapping it.
  useLayoutEffect(() => (isBusy ? repeatTapGuard?.renewShield : undefined), [isBusy, repeatTapGuard]);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], compact && styles.compact, fill && styles.fill, style]}
    >
      {variant === 'primary' && <GradientFill />}
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isIconHidden && <Icon name={icon} size={compact ? 18 : 20} color={color} />}
      <Text variant={compact ? 'smallStrong' : 'bodyStrong'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm, gap: 6 },
  fill: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.gradientStart, boxShadow: shadows.button },
  secondary: { backgroundColor: tints.primary },
  neutral: { backgroundColor: tints.neutral },
  danger: { backgroundColor: tints.danger },
  plain: {},
  onGradient: { backgroundColor: colors.gradientOverlay },
}));
