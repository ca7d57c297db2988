import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LeadSheetProps } from './types';
import { ReasonSheet } from '../../components/form/ReasonSheet';
import { LEAD_STATUS_TONES } from '../../components/leads/LeadStatusPill';
import { IconCircle } from '../../components/ui/IconCircle';
import { SelectableRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import type { LeadStatusUpdate } from '../../services/generated/api';
import { zLeadStatusUpdate } from '../../services/generated/zod.gen';

function useChangeStatus(leadId: string) {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  return (body: Pick<LeadStatusUpdate, 'status' | 'lostReason'>) =>
    submitWrite(
      { type: 'changeLeadStatus', leadId, body },
      t('leads.status.changed', { status: t(`leads.statuses.${body.status}`) }),
    );
}

export function StatusSheet({ lead, onSelectLost, onClose }: LeadSheetProps & { onSelectLost(): void }) {
  const { t } = useTranslation();
  const changeStatus = useChangeStatus(lead.id);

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

export function LostReasonSheet({ lead, onClose }: LeadSheetProps) {
  const { t } = useTranslation();
  const changeStatus = useChangeStatus(lead.id);
  return (
    <ReasonSheet
      title={t('leads.status.lostTitle')}
      suggestions={Object.values(t('leads.status.lostReasons', { returnObjects: true }))}
      submitLabel={t('leads.status.markAsLost')}
      onSubmit={lostReason => changeStatus({ status: 'lost', lostReason })}
      onClose={onClose}
    />
  );
}
