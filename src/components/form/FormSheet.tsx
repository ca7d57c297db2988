import { type ReactNode, useState } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  formState: { isDirty: boolean; isSubmitting: boolean };
  /** A button beside the submit button. */
  secondaryAction?: ReactNode;
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

export function FormSheet({
  title,
  submitLabel,
  formState,
  secondaryAction,
  onSubmit,
  onClose,
  children,
}: FormSheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <Row gap="md">
          {secondaryAction}
          <Button fill label={submitLabel} isBusy={formState.isSubmitting} onPress={onSubmit} />
        </Row>
      }
    >
      {children}
      {isConfirmingDiscard && !formState.isSubmitting && (
        <DiscardSheet onDiscard={onClose} onKeepEditing={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}
