import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useListAccountsQuery } from '../../services/accountsApi';
import { joinDetails } from '../../utils/formatting';
import type { ControlledFieldProps } from '../form/Field';
import { PickerButton } from '../form/PickerButton';
import { QueryFallback } from '../layout/QueryFallback';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { SelectableRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { StateMessage } from '../ui/StateMessage';

interface SuccessorFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<
  Values,
  Output
> {
  previousUserId: string;
  agentsOnly?: boolean;
  isOptional?: boolean;
}

/** Chooses the id of the user who takes over the work of `previousUserId`. */
export function SuccessorField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  previousUserId,
  agentsOnly,
  isOptional,
}: SuccessorFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const accountsQuery = useListAccountsQuery();
  const candidates = accountsQuery.data?.filter(
    ({ id, active, role }) => active && id !== previousUserId && (!agentsOnly || role === 'agent'),
  );

  function selectUser(userId: string | null): void {
    field.onChange(userId);
    setIsOpen(false);
  }

  return (
    <>
      <PickerButton
        focusRef={field.ref}
        label={label}
        icon="chevron-down"
        valueText={candidates?.find(({ id }) => id === field.value)?.name}
        placeholder={t(agentsOnly ? 'admin.work.chooseAgent' : 'admin.work.choosePerson')}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={label}
          onClose={() => setIsOpen(false)}
          footer={
            isOptional && (
              <Button
                variant="neutral"
                label={t('admin.work.decideLater')}
                onPress={() => selectUser(null)}
              />
            )
          }
        >
          {!candidates && (
            <QueryFallback compact query={accountsQuery} errorTitle={t('admin.users.errorTitle')} />
          )}
          {candidates?.length === 0 && (
            <StateMessage
              compact
              icon="people-outline"
              title={t('admin.work.noCandidatesTitle')}
              message={t('admin.work.noCandidatesMessage')}
            />
          )}
          <View role="radiogroup" aria-label={label}>
            {candidates?.map(account => (
              <SelectableRow
                key={account.id}
                leading={<Avatar name={account.name} />}
                title={account.name}
                subtitle={joinDetails(
                  t(`account.roles.${account.role}`),
                  account.status === 'invited' && t('admin.user.invitePending'),
                )}
                isSelected={account.id === field.value}
                onPress={() => selectUser(account.id)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
