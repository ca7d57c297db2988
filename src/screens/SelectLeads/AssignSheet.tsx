import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { BulkSheetProps } from './types';
import { useBulkWrite } from './useBulkWrite';
import { FieldError } from '../../components/form/Field';
import { FormActions } from '../../components/form/FormActions';
import { setFieldError } from '../../components/form/setFieldError';
import { OwnerChecklist } from '../../components/leads/OwnerChecklist';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useZodForm } from '../../hooks/useZodForm';
import { useAssignLeadsMutation } from '../../services/bulkLeadsApi';
import { formatCount } from '../../utils/formatting';
import { withMessage } from '../../utils/validation';

const assignmentSchema = z.object({
  ownerIds: z.array(z.string()).min(1, withMessage('bulk.assign.required')),
});

export function AssignSheet({ leadIds, onApplied, onClose }: BulkSheetProps) {
  const { t } = useTranslation();
  const [assignLeads] = useAssignLeadsMutation();
  const { submitBulkWrite, earlierAttempt } = useBulkWrite('bulk.assign.done', onApplied);
  const { control, formState, handleSubmit, setError } = useZodForm(assignmentSchema, { ownerIds: [] });
  const { field, fieldState } = useController({ control, name: 'ownerIds' });

  const submitForm = handleSubmit(async ({ ownerIds }) => {
    const result = await submitBulkWrite(id => assignLeads({ bulkAssignment: { id, leadIds, ownerIds } }));
    if (result.status === 'rejected') {
      setFieldError(setError, result.error, { userId: 'ownerIds' });
    }
  });

  return (
    <Sheet
      title={t('bulk.assign.title')}
      header={<FieldError message={fieldState.error?.message} />}
      footer={
        <FormActions
          submitLabel={t('bulk.assign.submit', formatCount(leadIds.length))}
          isSubmitting={formState.isSubmitting}
          earlierAttempt={earlierAttempt}
          onSubmit={submitForm}
        />
      }
      onClose={onClose}
    >
      <Text color="neutral">{t('bulk.assign.message')}</Text>
      <OwnerChecklist label={t('bulk.assign.title')} ownerIds={field.value} onChange={field.onChange} />
    </Sheet>
  );
}
