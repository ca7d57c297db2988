import { compareDesc } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { OrderTimelineEvent } from './OrderTimelineEvent';
import { TimelineEvent } from '../../components/TimelineEvent';
import { InteractionEvent } from '../../components/interactions/InteractionEvent';
import { useTimelineInteractions } from '../../components/interactions/useTimelineInteractions';
import { LEAD_STATUS_TONES } from '../../components/leads/LeadStatusPill';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { usePendingItems } from '../../hooks/usePendingItems';
import { useProfile } from '../../hooks/useProfile';
import type { LeadDetail, LeadOwnerChangeDetail, LeadStatusChangeDetail } from '../../services/generated/api';

function StatusChangeEvent({ change }: { change: LeadStatusChangeDetail & { isPending?: boolean } }) {
  const { t } = useTranslation();
  return (
    <TimelineEvent
      icon="flag"
      tone={LEAD_STATUS_TONES[change.status]}
      title={t('leads.detail.statusChanged', { status: t(`leads.statuses.${change.status}`) })}
      occurredAt={change.occurredAt}
      userName={change.user.name}
      isPending={change.isPending}
      isLast={false}
    >
      {change.lostReason ? <Text variant="small">{change.lostReason}</Text> : null}
    </TimelineEvent>
  );
}

function OwnerChangeEvent({ change }: { change: LeadOwnerChangeDetail }) {
  const { t } = useTranslation();

  return (
    <TimelineEvent
      icon="person"
      tone="info"
      title={t('leads.detail.ownerChanged', { name: change.owner.name })}
      occurredAt={change.occurredAt}
      userName={change.user?.name}
      isLast={false}
    >
      <Text variant="small">{t('leads.detail.previousOwner', { name: change.previousOwner.name })}</Text>
    </TimelineEvent>
  );
}

export function LeadTimeline({ lead }: { lead: LeadDetail }) {
  const { t } = useTranslation();
  const user = useProfile();
  const interactions = useTimelineInteractions(lead.id, lead.interactions);
  const pendingChanges = usePendingItems(['changeLeadStatus'], lead.id, lead.statusChanges).map(
    ({ id, write: { body }, submittedAtMs }) => ({
      id,
      user,
      status: body.status,
      lostReason: body.lostReason ?? null,
      occurredAt: new Date(submittedAtMs).toISOString(),
      isPending: true,
    }),
  );
  const events = [
    ...pendingChanges,
    ...(lead.orderEvents ?? []),
    ...lead.ownerChanges,
    ...lead.statusChanges,
    ...interactions,
  ].sort((first, second) => compareDesc(first.occurredAt, second.occurredAt));
  return (
    <Card>
      <Column>
        {events.map((event, index) => {
          if ('kind' in event) {
            return <OrderTimelineEvent key={index} event={event} />;
          }
          if ('owner' in event) {
            return <OwnerChangeEvent key={event.id} change={event} />;
          }
          return 'status' in event ? (
            <StatusChangeEvent key={event.id} change={event} />
          ) : (
            <InteractionEvent
              key={event.id}
              interaction={event}
              isShared={event.leadId !== lead.id}
              isLast={false}
            />
          );
        })}
        <TimelineEvent
          icon="add"
          tone="info"
          title={t('leads.detail.leadAdded')}
          occurredAt={lead.createdAt}
          isLast
        />
      </Column>
    </Card>
  );
}
