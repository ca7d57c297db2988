import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LeadSheetProps } from './types';
import { LEAD_STATUS_TONES } from '../../components/leads/LeadStatusPill';
import { useChangeLeadStatus } from '../../components/leads/useChangeLeadStatus';
import { IconCircle } from '../../components/ui/IconCircle';
import { SelectableRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import type { LeadStatusUpdate } from '../../services/generated/api';
import { zLeadStatusUpdate } from '../../services/generated/zod.gen';

export function StatusSheet({ lead, onSelectLost, onClose }: LeadSheetProps & { onSelectLost(): void }) {
  const { t } = useTranslation();
  const changeStatus = useChangeLeadStatus(lead);

  function selectStatus(status: LeadStatusUpdate['status']): void {
    onClose();
    if (status === 'lost') {
      onSelectLost();
    } else if (status !== lead.status) {
      changeStatus({ status });
    }
  }

  return (
    <Sheet title={t('leads.status.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('leads.detail.status')}>
        {zLeadStatusUpdate.shape.status.options.map(status => (
          <SelectableRow
            key={status}
            leading={<IconCircle icon="flag" tone={LEAD_STATUS_TONES[status]} size={36} />}
            title={t(`leads.statuses.${status}`)}
            isSelected={status === lead.status}
            onPress={() => selectStatus(status)}
          />
        ))}
      </View>
    </Sheet>
  );
}
