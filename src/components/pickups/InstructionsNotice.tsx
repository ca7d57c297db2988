import { useTranslation } from 'react-i18next';

import type { PickupDetail } from '../../services/generated/api';
import { Notice } from '../ui/Notice';

export function InstructionsNotice({
  pickup: { instructions, transportMethod },
}: {
  pickup: Pick<PickupDetail, 'instructions' | 'transportMethod'>;
}) {
  const { t } = useTranslation();
  return instructions || transportMethod ? (
    <Notice
      tone={transportMethod === 'crane' || transportMethod === 'tow' ? 'warning' : 'info'}
      icon="construct-outline"
      title={t(`pickups.instructionTitles.${transportMethod ?? 'unknown'}`)}
      message={instructions}
    />
  ) : null;
}
