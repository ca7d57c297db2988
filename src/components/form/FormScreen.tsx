import type { ReactNode } from 'react';

import { DiscardSheet } from './DiscardSheet';
import type { DiscardGuard } from '../../hooks/useDiscardGuard';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { Button } from '../ui/Button';

interface FormScreenProps {
  title: string;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit(): void;
  discardGuard: DiscardGuard;
  children: ReactNode;
}

export function FormScreen({
  title,
  submitLabel,
  isSubmitting,
  onSubmit,
  discardGuard,
  children,
}: FormScreenProps) {
  return (
    <Screen
      title={title}
      footer={<Button fill label={submitLabel} isBusy={isSubmitting} onPress={onSubmit} />}
    >
      <ScrollBody>{children}</ScrollBody>
      {/* A submitted write cannot be discarded, so the question waits for its result. */}
      {discardGuard.isConfirming && !isSubmitting && (
        <DiscardSheet onDiscard={discardGuard.confirmDiscard} onKeepEditing={discardGuard.cancelDiscard} />
      )}
    </Screen>
  );
}
