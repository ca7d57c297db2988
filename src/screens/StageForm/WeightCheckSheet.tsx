import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import type { StageDraft } from '../../redux/sendQueue/drafts';
import { formatNumber } from '../../utils/formatting';
import { parseWeight } from '../../utils/numbers';

// From a moped to a large van. A truck is heavier, but a typed extra digit is more common than a truck.
const MIN_USUAL_WEIGHT_KG = 60;
const MAX_USUAL_WEIGHT_KG = 3500;

/** Returns the weight in `fields` if it needs the user's confirmation, and otherwise null. */
export function findUnusualWeight(fields: StageDraft['fields']): number | null {
  const weightKg = parseWeight(fields.weightKg ?? '');
  return weightKg !== null && (weightKg < MIN_USUAL_WEIGHT_KG || weightKg > MAX_USUAL_WEIGHT_KG)
    ? weightKg
    : null;
}

interface WeightCheckSheetProps {
  weightKg: number;
  onConfirm(): void;
  onClose(): void;
}

export function WeightCheckSheet({ weightKg, ...sheetProps }: WeightCheckSheetProps) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      icon="scale-outline"
      title={t('stages.weightCheck.title', { weight: formatNumber(weightKg) })}
      message={t('stages.weightCheck.message')}
      confirmLabel={t('stages.weightCheck.confirm')}
      cancelLabel={t('stages.weightCheck.cancel')}
      {...sheetProps}
    />
  );
}
