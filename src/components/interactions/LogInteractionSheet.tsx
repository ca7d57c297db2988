import { useTranslation } from 'react-i18next';

import { InteractionFormSheet } from './InteractionFormSheet';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import type { InteractionFields } from '../../services/generated/api';

interface LogInteractionSheetProps {
  leadId: string;
  isLeadOpen: boolean;
  /** Runs after `onClose`. */
  onLogged?(fields: InteractionFields): void;
  onClose(): void;
}

export function LogInteractionSheet({ leadId, isLeadOpen, onLogged, onClose }: LogInteractionSheetProps) {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();

  async function logInteraction(fields: InteractionFields): Promise<void> {
    const result = await submitWrite(
      { type: 'logInteraction', leadId, body: fields },
      t('interactions.saved'),
    );
    if (result.status !== 'rejected') {
      onClose();
      onLogged?.(fields);
    }
  }

  return <InteractionFormSheet isLeadOpen={isLeadOpen} onSubmit={logInteraction} onClose={onClose} />;
}
