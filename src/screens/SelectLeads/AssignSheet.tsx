import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { formatCount } from './formatCount';
import { sortLeadOwners } from './sortLeadOwners';
import type { BulkSheetProps } from './types';
import { useBulkWrite } from './useBulkWrite';
import { FieldError } from '../../components/form/Field';
import { FormActions } from '../../components/form/FormActions';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Avatar } from '../../components/ui/Avatar';
import { SelectableRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useZodForm } from '../../hooks/useZodForm';
import { useAssignLeadsMutation } from '../../services/bulkLeadsApi';
import { useListUsersQuery } from '../../services/usersApi';
import { formatJob } from '../../utils/formatJob';
import { withMessage } from '../../utils/validation';

const assignmentSchema = z.object({
  ownerIds: z.array(z.string()).min(1, withMessage('bulk.assign.required')),
});

export function AssignSheet({ leadIds, onApplied, onClose }: BulkSheetProps) {
  const { t } = useTranslation();
  const usersQuery = useListUsersQuery();
  const [assignLeads] = useAssignLeadsMutation();
  const { submitBulkWrite, earlierAttempt } = useBulkWrite('bulk.assign.done', onApplied);
  const { control, formState, handleSubmit } = useZodForm(assignmentSchema, { ownerIds: [] });
  const { field, fieldState } = useController({ control, name: 'ownerIds' });
  const users = sortLeadOwners(usersQuery.data ?? []).filter(user => user.active);

  function toggleOwner(userId: string): void {
    field.onChange(
      field.value.includes(userId) ? field.value.filter(id => id !== userId) : [...field.value, userId],
    );
  }

  const submitForm = handleSubmit(({ ownerIds }) =>
    submitBulkWrite(id => assignLeads({ bulkAssignment: { id, leadIds, ownerIds } })),
  );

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
      {!usersQuery.data && (
        <QueryFallback compact query={usersQuery} errorTitle={t('account.picker.errorTitle')} />
      )}
      <View role="group" aria-label={t('bulk.assign.title')}>
        {users.map(user => (
          <SelectableRow
            key={user.id}
            role="checkbox"
            leading={<Avatar name={user.name} />}
            title={user.name}
            subtitle={formatJob(user, t)}
            isSelected={field.value.includes(user.id)}
            onPress={() => toggleOwner(user.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
