import { skipToken } from '@reduxjs/toolkit/query';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { UserFormOutput, UserFormValues } from './userSchema';
import { SuccessorField } from '../../components/accounts/SuccessorField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCountOpenWorkQuery, useListDepartmentsQuery } from '../../services/accountsApi';
import type { AccountDetail } from '../../services/generated/api';
import { zRole } from '../../services/generated/zod.gen';

interface JobFieldsProps {
  control: Control<UserFormValues, unknown, UserFormOutput>;
  account?: AccountDetail;
}

export function JobFields({ control, account }: JobFieldsProps) {
  const { t } = useTranslation();
  const role = useWatch({ control, name: 'role' });
  const departmentsQuery = useListDepartmentsQuery();
  const isLeavingAgentRole = account?.role === 'agent' && role !== 'agent';
  const { data: openWork } = useCountOpenWorkQuery(isLeavingAgentRole ? { userId: account.id } : skipToken);
  const roleDescription = role ? t(`admin.roleDescriptions.${role}`) : undefined;
  useAnnouncement(roleDescription);

  return (
    <>
      <ChoiceField
        control={control}
        name="role"
        label={t('account.profile.role')}
        layout="grid"
        options={zRole.options.map(value => ({ value, label: t(`account.roles.${value}`) }))}
      />
      {role && (
        <Text variant="small" color="neutral">
          {roleDescription}
        </Text>
      )}
      {isLeavingAgentRole && openWork && openWork.pickupCount > 0 && (
        <SuccessorField
          agentsOnly
          control={control}
          name="pickupAgentId"
          label={t('admin.work.giveTo', { work: t('admin.work.pickups', { count: openWork.pickupCount }) })}
          previousUserId={account.id}
        />
      )}
      {departmentsQuery.data && departmentsQuery.data.length > 0 && (
        <ChoiceField
          control={control}
          name="departmentId"
          label={t('account.profile.department')}
          options={[
            { value: '', label: t('account.profile.noDepartment') },
            ...departmentsQuery.data.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
      {!departmentsQuery.data && (
        <QueryFallback compact query={departmentsQuery} errorTitle={t('admin.departments.errorTitle')} />
      )}
    </>
  );
}
