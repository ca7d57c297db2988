import LinearGradient from 'react-native-linear-gradient';

import type { GradientViewProps } from '../views';

const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

export function GradientView({ startColor, endColor, style }: GradientViewProps) {
  return <LinearGradient colors={[startColor, endColor]} start={LEFT} end={RIGHT} style={style} />;
}
