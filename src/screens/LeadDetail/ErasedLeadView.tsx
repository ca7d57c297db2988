import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LeadSummaryCard } from './LeadSummaryCard';
import { LeadTimeline } from './LeadTimeline';
import type { QueryStatus } from '../../components/layout/RefreshFailureNotice';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { LeadStatusPill } from '../../components/leads/LeadStatusPill';
import { useChangeLeadStatus } from '../../components/leads/useChangeLeadStatus';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { usePendingItems } from '../../hooks/usePendingItems';
import type { LeadDetail } from '../../services/generated/api';
import { formatCustomerName } from '../../utils/formatNames';

function MarkAsLostButton({ lead }: { lead: LeadDetail }) {
  const { t } = useTranslation();
  const changeStatus = useChangeLeadStatus(lead);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function markAsLost(): Promise<void> {
    setIsSubmitting(true);
    await changeStatus({ status: 'lost', lostReason: t('records.erasure.erased') });
    setIsSubmitting(false);
  }

  return (
    <Button
      fill
      variant="secondary"
      icon="flag"
      label={t('leads.status.markAsLost')}
      isBusy={isSubmitting}
      onPress={markAsLost}
    />
  );
}

export function ErasedLeadView({ lead, query }: { lead: LeadDetail; query: QueryStatus }) {
  const { t } = useTranslation();
  const hasPendingStatus = usePendingItems(['changeLeadStatus'], lead.id).length > 0;
  const isOpen = lead.resolvedAt === null && !hasPendingStatus;
  return (
    <Screen
      title={formatCustomerName(lead, t)}
      headerActions={<LeadStatusPill status={lead.status} />}
      footer={isOpen ? <MarkAsLostButton lead={lead} /> : undefined}
    >
      <ScrollBody query={query}>
        <Notice
          tone="neutral"
          icon="person-remove-outline"
          title={t('records.erasure.noticeTitle')}
          message={t('records.erasure.noticeMessage')}
        />
        <LeadSummaryCard lead={lead} />
        <SectionTitle title={t('leads.detail.timeline')} />
        <LeadTimeline lead={lead} />
      </ScrollBody>
    </Screen>
  );
}
