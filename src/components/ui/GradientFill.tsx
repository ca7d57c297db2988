import { StyleSheet } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme';

/** Fills its parent with the brand gradient. A parent with rounded corners needs `overflow: 'hidden'`. */
export function GradientFill() {
  const { GradientView } = usePlatform().views;
  const { colors } = useTheme();
  return (
    <GradientView
      startColor={colors.gradientStart}
      endColor={colors.gradientEnd}
      style={StyleSheet.absoluteFill}
    />
  );
}
