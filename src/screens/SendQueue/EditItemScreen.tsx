import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmitEdit } from './useSubmitEdit';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StateMessage } from '../../components/ui/StateMessage';
import { useProfile } from '../../hooks/useProfile';
import { useSavedResponse } from '../../hooks/useSavedResponse';
import { useAppSelector } from '../../redux/hooks';
import type { QueueItem } from '../../redux/sendQueue/types';
import { buildUnsentLead, buildUnsentTask } from '../../redux/sendQueue/unsentDetails';
import { selectQueueItems } from '../../redux/sendQueue/unsentWorkSlice';
import type { StackScreenProps } from '../../types/navigation';
import { LeadForm } from '../LeadForm/LeadForm';
import { buildLeadFormValues } from '../LeadForm/leadSchema';
import { MaterialEntryForm } from '../MaterialEntryForm/MaterialEntryForm';
import { TaskForm } from '../TaskForm/TaskForm';
import { buildTaskFormValues } from '../TaskForm/taskSchema';

function ItemForm({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const user = useProfile();
  const users = useSavedResponse('listUsers') ?? [];
  const submitEdit = useSubmitEdit(item);
  const { write } = item;

  switch (write.type) {
    case 'createLead':
      return (
        <LeadForm
          title={t('offline.edit.title')}
          // The server accepts `isUnregistered` only for a lead that exists.
          defaultValues={{
            ...buildLeadFormValues(buildUnsentLead({ ...item, write }, user)),
            isUnregistered: undefined,
          }}
          initialError={item.rejection}
          onSave={body => submitEdit({ ...write, body })}
        />
      );
    case 'createTask':
      return (
        <TaskForm
          title={t('offline.edit.title')}
          submitLabel={t('tasks.form.save')}
          defaultValues={buildTaskFormValues(buildUnsentTask({ ...item, write }, { creator: user, users }))}
          initialError={item.rejection}
          onSave={fields => submitEdit({ ...write, body: { ...write.body, ...fields } })}
        />
      );
    case 'createMaterialEntry':
      return (
        <MaterialEntryForm
          initialWrite={write}
          submittedAtMs={item.submittedAtMs}
          initialError={item.rejection}
          onSave={submitEdit}
        />
      );
    default:
      return null;
  }
}

/** Reopens the form of a rejected new lead, task or material entry. */
export function EditItemScreen({ route }: StackScreenProps<'EditQueueItem'>) {
  const { t } = useTranslation();
  const queuedItem = useAppSelector(state =>
    selectQueueItems(state).find(({ id }) => id === route.params.itemId),
  );
  // The item leaves the queue while this screen is still closing.
  const [item] = useState(queuedItem);
  return item ? (
    <ItemForm item={item} />
  ) : (
    <Screen title={t('offline.edit.title')}>
      <ScrollBody>
        <StateMessage
          icon="cloud-done-outline"
          title={t('offline.edit.goneTitle')}
          message={t('queue.emptyMessage')}
        />
      </ScrollBody>
    </Screen>
  );
}
