import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './styles';
import { GradientFill } from '../../components/ui/GradientFill';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';

export type StepState = 'complete' | 'current' | 'upcoming';

export function StageMarker({ state, stageNumber }: { state: StepState; stageNumber: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={t(`vehicles.detail.steps.${state}`, { number: stageNumber })}
      style={[styles.marker, state === 'complete' && styles.completeMarker]}
    >
      {state === 'current' && <GradientFill />}
      {state === 'complete' ? (
        <Icon name="checkmark" size={18} color="onGradient" />
      ) : (
        <Text
          variant="captionStrong"
          color={state === 'current' ? 'onGradient' : 'neutral'}
          allowFontScaling={false}
        >
          {stageNumber}
        </Text>
      )}
    </View>
  );
}
