import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Stage } from '../../services/generated/api';
import { createStylesHook, radii } from '../../theme';
import { STAGES } from '../../utils/stages';

export function StageProgress({ stage }: { stage: Stage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stageIndex = STAGES.indexOf(stage);
  return (
    <View
      // Prevent view flattening, which would remove this label from the card's accessible name.
      collapsable={false}
      role="img"
      aria-label={t('vehicles.list.progress', { number: stageIndex + 1, total: STAGES.length })}
      style={styles.track}
    >
      {STAGES.map((segmentStage, index) => (
        <View key={segmentStage} style={[styles.segment, index <= stageIndex && styles.reachedSegment]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 6, borderRadius: radii.round, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.progress },
}));
