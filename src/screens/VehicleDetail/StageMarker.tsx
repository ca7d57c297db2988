import { View } from 'react-native';

import { useStyles } from './styles';
import { GradientFill } from '../../components/ui/GradientFill';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';

export type StepState = 'complete' | 'current' | 'upcoming';

export function StageMarker({ state, stageNumber }: { state: StepState; stageNumber: number }) {
  const styles = useStyles();
  if (state === 'complete') {
    return (
      <View style={[styles.marker, styles.completeMarker]}>
        <Icon name="checkmark" size={18} color="onGradient" />
      </View>
    );
  }
  return (
    <View style={styles.marker}>
      {state === 'current' && <GradientFill />}
      <Text
        variant="captionStrong"
        color={state === 'current' ? 'onGradient' : 'neutral'}
        allowFontScaling={false}
      >
        {stageNumber}
      </Text>
    </View>
  );
}
