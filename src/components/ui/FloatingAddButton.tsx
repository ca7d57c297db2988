import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createStylesHook, radii, shadows, sizes, spacing } from '../../theme';

interface FloatingAddButtonProps {
  label: string;
  onPress(): void;
}

export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps) {
  const styles = useStyles();
  const bottom = useBottomInset() + spacing.lg;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Icon name="add" size={30} color="onGold" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.gold,
    boxShadow: shadows.floating,
  },
}));
