import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelledOrders } from './CancelledOrders';
import { ErasedLeadView } from './ErasedLeadView';
import { LeadSheets } from './LeadSheets';
import { LeadSummaryCard } from './LeadSummaryCard';
import { LeadTimeline } from './LeadTimeline';
import { OtherVehicles } from './OtherVehicles';
import { QuoteActions } from './QuoteActions';
import { buildLeadMessageOffer } from './leadMessages';
import type { LeadSheetName } from './types';
import { useLeadPreview } from './useLeadPreview';
import { CustomerHeader } from '../../components/CustomerHeader';
import { useInteractionSheet } from '../../components/interactions/useInteractionSheet';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { QueryScreen } from '../../components/layout/QueryScreen';
import type { QueryStatus } from '../../components/layout/RefreshFailureNotice';
import { LeadStatusPill } from '../../components/leads/LeadStatusPill';
import { PapersCard } from '../../components/papers/PapersCard';
import { PendingPill } from '../../components/sendQueue/PendingPill';
import { UnsentNotice } from '../../components/sendQueue/UnsentNotice';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useExternalApps } from '../../hooks/useExternalApps';
import { usePendingItems } from '../../hooks/usePendingItems';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useLeadDetail } from '../../hooks/useUnsentDetails';
import type { LeadDetail } from '../../services/generated/api';
import type { StackScreenProps } from '../../types/navigation';

function LeadDetailView({ lead, query }: { lead: LeadDetail; query: QueryStatus }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [openSheet, setOpenSheet] = useState<LeadSheetName | null>(null);
  const { interactionSheet, openInteractionSheet } = useInteractionSheet();
  const { openDialer } = useExternalApps();
  const { vehicleId } = lead;
  const pendingStatus = usePendingItems(['changeLeadStatus'], lead.id).at(-1)?.write.body.status;
  const logInteraction = () =>
    openInteractionSheet({ leadId: lead.id, isLeadOpen: lead.resolvedAt === null });

  const headerActions = (
    <>
      {(lead.canEdit || Boolean(lead.fillableFields?.length)) && (
        <IconButton
          icon="create-outline"
          label={t('leads.form.editTitle')}
          onPress={() => navigation.navigate('EditLead', { leadId: lead.id })}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
    </>
  );
  const headerContent = (
    <CustomerHeader
      name={lead.customerName}
      contact={lead}
      messageOffer={buildLeadMessageOffer(lead)}
      statusPill={
        pendingStatus ? (
          <PendingPill label={t(`leads.statuses.${pendingStatus}`)} />
        ) : (
          <LeadStatusPill status={lead.status} />
        )
      }
      extraAction={
        lead.canChangeStatus
          ? {
              icon: 'swap-horizontal',
              label: t('leads.detail.status'),
              onPress: () => setOpenSheet('status'),
            }
          : undefined
      }
      onReturnFromCall={logInteraction}
    />
  );
  const footer = (
    <>
      <Button fill variant="secondary" icon="add" label={t('interactions.log')} onPress={logInteraction} />
      {lead.canConvert && (
        <Button fill icon="car" label={t('leads.convert.action')} onPress={() => setOpenSheet('convert')} />
      )}
      {vehicleId ? (
        <Button
          fill
          icon="car"
          label={t('vehicles.detail.title')}
          onPress={() => navigation.navigate('VehicleDetail', { vehicleId })}
        />
      ) : null}
    </>
  );

  return (
    <>
      <DetailScreen
        title={t('leads.detail.title')}
        collapsedTitle={lead.customerName}
        query={query}
        headerActions={headerActions}
        headerContent={headerContent}
        footer={footer}
      >
        <UnsentNotice itemId={lead.id} />
        {lead.status === 'lost' && !pendingStatus && (
          <Notice
            tone="neutral"
            icon="flag"
            title={t('leads.detail.lostTitle')}
            message={lead.lostReason}
            link={{ label: t('leads.detail.reopen'), onPress: () => setOpenSheet('status') }}
          />
        )}
        <LeadSummaryCard lead={lead} onCall={phone => openDialer(phone, logInteraction)} />
        <QuoteActions lead={lead} onQuote={() => setOpenSheet('quote')} />
        {lead.customerId ? <PapersCard leadId={lead.id} papers={lead.papers} /> : null}
        {lead.cancelledVehicles.length > 0 && <CancelledOrders vehicles={lead.cancelledVehicles} />}
        <SectionTitle title={t('leads.detail.timeline')} />
        <LeadTimeline lead={lead} />
        <OtherVehicles lead={lead} />
      </DetailScreen>
      <LeadSheets
        lead={{ ...lead, status: pendingStatus ?? lead.status }}
        openSheet={openSheet}
        setOpenSheet={setOpenSheet}
      />
      {interactionSheet}
    </>
  );
}

export function LeadDetailScreen({ route }: StackScreenProps<'LeadDetail'>) {
  const { t } = useTranslation();
  const leadQuery = useLeadDetail(route.params.leadId);
  const preview = useLeadPreview(route.params.leadId, Boolean(leadQuery.currentData));
  return (
    <QueryScreen
      title={t('leads.detail.title')}
      errorTitle={t('leads.detail.errorTitle')}
      skeleton="customer"
      preview={preview}
      query={leadQuery}
    >
      {lead =>
        lead.erasedAt ? (
          <ErasedLeadView lead={lead} query={leadQuery} />
        ) : (
          <LeadDetailView lead={lead} query={leadQuery} />
        )
      }
    </QueryScreen>
  );
}
