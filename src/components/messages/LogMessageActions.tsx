import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormWrite } from '../../hooks/useFormWrite';
import type { MessageKind } from '../../services/generated/api';
import { FormActions } from '../form/FormActions';
import { Button } from '../ui/Button';

interface LogMessageActionsProps {
  leadId: string;
  /** Absent for a message in the user's own words. */
  messageKind?: MessageKind;
  onNotSent(): void;
  onLogged(): void;
}

/** Renders the buttons that log a sent message. It has no outcome, so the status and follow-up stay. */
export function LogMessageActions({ leadId, messageKind, onNotSent, onLogged }: LogMessageActionsProps) {
  const { t } = useTranslation();
  const { submitFormWrite, sendLater } = useFormWrite();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function logMessage(): Promise<void> {
    setIsSubmitting(true);
    const result = await submitFormWrite(
      { type: 'logInteraction', leadId, body: { type: 'message', messageKind } },
      t('messages.log.saved'),
    );
    setIsSubmitting(false);
    if (result.status !== 'rejected') {
      onLogged();
    }
  }

  return (
    <FormActions
      submitLabel={t('messages.log.confirm')}
      isSubmitting={isSubmitting}
      secondaryAction={
        !sendLater && <Button fill variant="neutral" label={t('messages.log.notSent')} onPress={onNotSent} />
      }
      sendLater={sendLater}
      onSubmit={logMessage}
    />
  );
}
