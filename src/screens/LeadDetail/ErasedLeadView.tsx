import { useTranslation } from 'react-i18next';

import { ErasureReport } from './ErasureReport';
import { LeadSummaryCard } from './LeadSummaryCard';
import { LeadTimeline } from './LeadTimeline';
import type { QueryStatus } from '../../components/layout/RefreshFailureNotice';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { LeadStatusPill } from '../../components/leads/LeadStatusPill';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useProfile } from '../../hooks/useProfile';
import type { LeadDetail } from '../../services/generated/api';
import { formatCustomerName } from '../../utils/formatNames';

export function ErasedLeadView({ lead, query }: { lead: LeadDetail; query: QueryStatus }) {
  const { t } = useTranslation();
  const { canAdminister } = useProfile().permissions;
  return (
    <Screen
      title={formatCustomerName(lead, t)}
      headerActions={<LeadStatusPill isErased status={lead.status} />}
    >
      <ScrollBody query={query}>
        <Notice
          tone="neutral"
          icon="person-remove-outline"
          title={t('records.erasure.noticeTitle')}
          message={t('records.erasure.noticeMessage')}
        />
        {canAdminister && <ErasureReport leadId={lead.id} />}
        <LeadSummaryCard lead={lead} />
        <SectionTitle title={t('leads.detail.timeline')} />
        <LeadTimeline lead={lead} />
      </ScrollBody>
    </Screen>
  );
}
