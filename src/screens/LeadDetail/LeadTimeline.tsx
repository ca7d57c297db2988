import { compareDesc } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { TimelineEvent } from '../../components/TimelineEvent';
import { InteractionEvent } from '../../components/interactions/InteractionEvent';
import { LEAD_STATUS_TONES } from '../../components/leads/LeadStatusPill';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { LeadDetail, LeadStatusChangeDetail } from '../../services/generated/api';

function StatusChangeEvent({ change }: { change: LeadStatusChangeDetail }) {
  const { t } = useTranslation();
  return (
    <TimelineEvent
      icon="flag"
      tone={LEAD_STATUS_TONES[change.status]}
      title={t('leads.detail.statusChanged', { status: t(`leads.statuses.${change.status}`) })}
      occurredAt={change.occurredAt}
      userName={change.user.name}
      isLast={false}
    >
      {change.lostReason ? <Text variant="small">{change.lostReason}</Text> : null}
    </TimelineEvent>
  );
}

export function LeadTimeline({ lead }: { lead: LeadDetail }) {
  const { t } = useTranslation();
  const events = [...lead.statusChanges, ...lead.interactions].sort((first, second) =>
    compareDesc(first.occurredAt, second.occurredAt),
  );
  return (
    <Card>
      <Column>
        {events.map(event =>
          'status' in event ? (
            <StatusChangeEvent key={event.id} change={event} />
          ) : (
            <InteractionEvent key={event.id} interaction={event} isLast={false} />
          ),
        )}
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
