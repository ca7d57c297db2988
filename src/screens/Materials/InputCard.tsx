import { useTranslation } from 'react-i18next';

import { ShareBar } from '../../components/charts/ShareBar';
import { Card } from '../../components/ui/Card';
import { Pill } from '../../components/ui/Pill';
import { Column, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { MaterialGroup, MaterialSummary } from '../../services/generated/api';
import { zMaterialGroup } from '../../services/generated/zod.gen';
import type { ColorName, Tone } from '../../theme';
import { formatGrams, toGrams } from '../../utils/grams';

const GROUP_COLORS: Record<MaterialGroup, ColorName> = {
  steel: 'primary',
  other: 'progress',
  hazardous: 'gold',
};
const MIN_GOOD_PERCENT = 90;

function getShareTone({ unaccountedGrams }: MaterialSummary, percent: number): Tone {
  if (unaccountedGrams < 0) {
    return 'danger';
  }
  return percent >= MIN_GOOD_PERCENT ? 'success' : 'warning';
}

/** Renders the weight that came in, and how much of it has been weighed again as materials. */
export function InputCard({ summary }: { summary: MaterialSummary }) {
  const { t } = useTranslation();
  const inputGrams = toGrams(summary.inputWeightKg);
  const percent = Math.floor((100 * summary.totals.recoveredGrams) / inputGrams);
  const groupSegments = zMaterialGroup.options.map(group => ({
    label: t(`materials.groups.${group}`),
    color: GROUP_COLORS[group],
    value: summary.materials
      .filter(flow => flow.group === group)
      .reduce((total, flow) => total + flow.recoveredGrams, 0),
  }));
  return (
    <Card>
      <SplitRow>
        <Column>
          <Text variant="title" color="primary">
            {formatGrams(inputGrams)}
          </Text>
          <Text variant="small" color="neutral">
            {t('materials.summary.vehicleCount', { count: summary.vehicleCount })}
          </Text>
        </Column>
        {inputGrams > 0 && (
          <Pill
            tone={getShareTone(summary, percent)}
            label={t('materials.summary.weighedShare', { percent })}
          />
        )}
      </SplitRow>
      <ShareBar
        segments={[
          ...groupSegments,
          {
            label: t('materials.groups.unweighed'),
            color: 'inputBorder',
            value: Math.max(0, summary.unaccountedGrams),
          },
        ]}
        formatValue={formatGrams}
      />
    </Card>
  );
}
