import { View } from 'react-native';

import { createStylesHook, spacing } from '../theme';
import { formatRegistration, spellRegistration } from '../utils/formatting';
import { Text } from './ui/Text';

interface NumberPlateProps {
  registrationNumber: string | null;
  large?: boolean;
}

export function NumberPlate({ registrationNumber, large }: NumberPlateProps) {
  const styles = useStyles();
  if (!registrationNumber) {
    return null;
  }
  return (
    <View style={[styles.plate, large && styles.largePlate]}>
      <View style={[styles.stripe, large && styles.largeStripe]} />
      <Text
        aria-label={spellRegistration(registrationNumber)}
        variant={large ? 'heading' : 'caption'}
        color="plateText"
        numberOfLines={1}
        style={styles.text}
      >
        {formatRegistration(registrationNumber)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  plate: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.plateText,
    backgroundColor: colors.plateBackground,
    overflow: 'hidden',
  },
  // The light border separates the stripe from the header's gradient.
  largePlate: { borderColor: colors.plateBackground },
  stripe: { width: 6, backgroundColor: colors.plateStripe },
  largeStripe: { width: 10 },
  text: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    fontWeight: '700',
    letterSpacing: 0.8,
  },
}));
