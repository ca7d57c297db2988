import { type ReactNode, useState } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { FormActions, type FormActionsProps } from './FormActions';
import { Sheet } from '../ui/Sheet';

interface FormSheetProps extends Omit<FormActionsProps, 'isSubmitting'> {
  title: string;
  formState: { isDirty: boolean; isSubmitting: boolean };
  onClose(): void;
  children: ReactNode;
}

export function FormSheet({ title, formState, onClose, children, ...actionsProps }: FormSheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={<FormActions isSubmitting={formState.isSubmitting} {...actionsProps} />}
    >
      {children}
      {isConfirmingDiscard && !formState.isSubmitting && (
        <DiscardSheet onDiscard={onClose} onKeepEditing={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}
