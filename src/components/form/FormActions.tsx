import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SendLater } from '../../hooks/useFormWrite';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';

/** An attempt whose response was lost, and which the server had saved before the user changed the form. */
export interface EarlierAttempt {
  /** The saved values. Empty while they load. */
  summary?: string | null;
  /** Replaces the advice to save again. */
  hint?: string;
  /** If set, the saved write cannot be changed, and the submit button calls this. */
  onClose?(): void;
}

export interface FormActionsProps {
  submitLabel: string;
  isSubmitting: boolean;
  /** A button beside the submit button. */
  secondaryAction?: ReactNode;
  /** Shown above the buttons, where it stays visible in a long form. */
  warning?: ReactNode;
  earlierAttempt?: EarlierAttempt;
  sendLater?: SendLater;
  onSubmit(): unknown;
}

export function EarlierAttemptNotice({ summary, hint, onClose }: EarlierAttempt) {
  const { t } = useTranslation();
  const defaultHint = onClose ? '' : t('common.earlierAttempt.replaceHint');

  return (
    <Notice
      isAnnounced
      tone="info"
      icon="checkmark-done"
      title={t('common.earlierAttempt.title')}
      message={[summary, hint ?? defaultHint].filter(Boolean).join('\n')}
      maxMessageLines={5}
    />
  );
}

/** Renders the footer of a form. */
export function FormActions({
  submitLabel,
  isSubmitting,
  secondaryAction,
  warning,
  earlierAttempt,
  sendLater,
  onSubmit,
}: FormActionsProps) {
  const { t } = useTranslation();

  return (
    <Column gap="md" style={styles.actions}>
      {warning}
      {earlierAttempt && <EarlierAttemptNotice {...earlierAttempt} />}
      <Row gap="md">
        {secondaryAction}
        {sendLater && !isSubmitting && (
          <Button fill variant="secondary" label={t('queue.sendLater')} onPress={() => sendLater(onSubmit)} />
        )}
        {earlierAttempt?.onClose ? (
          <Button fill label={t('common.done')} onPress={earlierAttempt.onClose} />
        ) : (
          <Button fill label={submitLabel} isBusy={isSubmitting} onPress={onSubmit} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ actions: { width: '100%' } });
