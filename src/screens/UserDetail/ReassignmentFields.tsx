import type { TFunction } from 'i18next';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SuccessorField } from '../../components/accounts/SuccessorField';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Notice } from '../../components/ui/Notice';
import { useCountOpenWorkQuery } from '../../services/accountsApi';
import type { OpenWork, WorkReassignment } from '../../services/generated/api';

export const NO_REASSIGNMENT: WorkReassignment = { successorId: null, pickupAgentId: null };
/** The form's field for each field that the server can reject. */
export const REASSIGNMENT_FIELDS = { userId: 'successorId', agentId: 'pickupAgentId' } as const;

interface ReassignmentFieldsProps {
  control: Control<WorkReassignment>;
  userId: string;
  warnsOfRemainingWork?: boolean;
}

function describeLeadsAndTasks({ leadCount, taskCount }: OpenWork, t: TFunction): string {
  const leads = t('admin.work.leads', { count: leadCount });
  const tasks = t('admin.work.tasks', { count: taskCount });
  if (leadCount > 0 && taskCount > 0) {
    return t('admin.work.leadsAndTasks', { leads, tasks });
  }
  return leadCount > 0 ? leads : tasks;
}

export function ReassignmentFields({ control, userId, warnsOfRemainingWork }: ReassignmentFieldsProps) {
  const { t } = useTranslation();
  const { successorId, pickupAgentId } = useWatch({ control });
  const openWorkQuery = useCountOpenWorkQuery({ userId });
  const openWork = openWorkQuery.currentData;
  if (!openWork) {
    return <QueryFallback compact query={openWorkQuery} errorTitle={t('admin.work.errorTitle')} />;
  }
  const hasLeadsOrTasks = openWork.leadCount + openWork.taskCount > 0;
  const hasPickups = openWork.pickupCount > 0;
  const hasRemainingWork = (hasLeadsOrTasks && !successorId) || (hasPickups && !pickupAgentId);
  return (
    <>
      {hasLeadsOrTasks && (
        <SuccessorField
          isOptional
          control={control}
          name="successorId"
          label={t('admin.work.giveTo', { work: describeLeadsAndTasks(openWork, t) })}
          previousUserId={userId}
        />
      )}
      {hasPickups && (
        <SuccessorField
          isOptional
          agentsOnly
          control={control}
          name="pickupAgentId"
          label={t('admin.work.giveTo', { work: t('admin.work.pickups', { count: openWork.pickupCount }) })}
          previousUserId={userId}
        />
      )}
      {warnsOfRemainingWork && hasRemainingWork && (
        <Notice
          tone="warning"
          icon="warning"
          title={t('admin.work.remainsTitle')}
          message={t('admin.work.remainsMessage')}
        />
      )}
    </>
  );
}
