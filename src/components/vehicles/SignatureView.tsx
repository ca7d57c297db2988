import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '../../utils/signature';

interface SignatureViewProps {
  /** An SVG path. */
  signature: string;
  /** Fills the parent's width. Otherwise it is a preview. */
  fill?: boolean;
}

export function SignatureView({ signature, fill }: SignatureViewProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, !fill && styles.preview]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
        <Path
          d={signature}
          fill="none"
          stroke={colors.primary}
          strokeWidth={fill ? 7 : 12}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT, pointerEvents: 'none' },
  preview: { width: 120 },
});
