import { type ReactNode, useState } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { FormActions, type FormActionsProps } from './FormActions';
import { Sheet } from '../ui/Sheet';

interface FormSheetProps extends Omit<FormActionsProps, 'isSubmitting'> {
  title: string;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  formState: { isDirty: boolean; isSubmitting: boolean };
  onClose(): void;
  children: ReactNode;
}

export function FormSheet({ title, header, formState, onClose, children, ...actionsProps }: FormSheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Sheet
      title={title}
      header={header}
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
