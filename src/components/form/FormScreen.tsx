import type { ReactNode } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { FormActions, type FormActionsProps } from './FormActions';
import type { DiscardGuard } from '../../hooks/useDiscardGuard';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';

interface FormScreenProps extends FormActionsProps {
  title: string;
  discardGuard: DiscardGuard;
  children: ReactNode;
}

export function FormScreen({ title, discardGuard, children, ...actionsProps }: FormScreenProps) {
  return (
    <Screen title={title} footer={<FormActions {...actionsProps} />}>
      <ScrollBody>{children}</ScrollBody>
      {/* A submitted write cannot be discarded, so the question waits for its result. */}
      {discardGuard.isConfirming && !actionsProps.isSubmitting && (
        <DiscardSheet onDiscard={discardGuard.confirmDiscard} onKeepEditing={discardGuard.cancelDiscard} />
      )}
    </Screen>
  );
}
