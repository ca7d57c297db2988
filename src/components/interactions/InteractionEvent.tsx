import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { InteractionType, Outcome } from '../../services/generated/api';
import type { Tone } from '../../theme';
import { joinDetails } from '../../utils/formatting';
import { TimelineEvent } from '../TimelineEvent';
import { EditInteractionSheet } from './EditInteractionSheet';
import type { TimelineInteraction } from './useTimelineInteractions';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const TYPE_ICONS: Record<InteractionType, IconName> = {
  call: 'call',
  visit: 'walk',
  message: 'chatbubble',
  note: 'document-text',
};
const OUTCOME_TONES: Record<Outcome, Tone> = {
  reached: 'success',
  no_answer: 'neutral',
  callback: 'warning',
  not_interested: 'danger',
};

interface InteractionEventProps {
  interaction: TimelineInteraction;
  /** True if it was logged on another lead of the customer. */
  isShared?: boolean;
  isLast: boolean;
}

export function InteractionEvent({ interaction, isShared, isLast }: InteractionEventProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const { type, outcome, messageKind, note, callbackAt } = interaction;
  const inquiryLine =
    interaction.inquirerName && t('interactions.websiteInquiry', { name: interaction.inquirerName });
  const text = [inquiryLine, note].filter(Boolean).join('\n');
  return (
    <TimelineEvent
      icon={TYPE_ICONS[type]}
      tone={outcome ? OUTCOME_TONES[outcome] : 'primary'}
      title={joinDetails(
        t(`interactions.types.${type}`),
        messageKind && t(`messages.kinds.${messageKind}`),
        outcome && t(`interactions.outcomes.${outcome}`),
      )}
      occurredAt={interaction.occurredAt}
      userName={interaction.user?.name}
      action={
        interaction.canEdit && (
          <IconButton
            variant="plain"
            icon="create-outline"
            label={t('interactions.editTitle')}
            onPress={() => setIsEditing(true)}
          />
        )
      }
      isPending={interaction.isPending}
      isLast={isLast}
    >
      {text ? <Text variant="small">{text}</Text> : null}
      {callbackAt ? (
        <Text variant="smallStrong" color="warning">
          {t('interactions.callbackRequested', { time: dates.formatDayAndTime(callbackAt) })}
        </Text>
      ) : null}
      {isShared && (
        <Text variant="caption" color="neutral">
          {t('interactions.shared')}
        </Text>
      )}
      {isEditing && <EditInteractionSheet interaction={interaction} onClose={() => setIsEditing(false)} />}
    </TimelineEvent>
  );
}
