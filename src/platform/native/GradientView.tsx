import LinearGradient from 'react-native-linear-gradient';

import type { GradientViewProps } from '../views';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function GradientView({ startColor, endColor, style }: GradientViewProps) {
  return <LinearGradient colors={[startColor, endColor]} start={TOP_LEFT} end={BOTTOM_RIGHT} style={style} />;
}
