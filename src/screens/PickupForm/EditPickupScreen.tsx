import { useTranslation } from 'react-i18next';

import { PickupForm } from './PickupForm';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useGetPickupQuery, useUpdatePickupMutation } from '../../services/pickupsApi';
import type { StackScreenProps } from '../../types/navigation';

export function EditPickupScreen({ navigation, route }: StackScreenProps<'EditPickup'>) {
  const { t } = useTranslation();
  const { pickupId } = route.params;
  const pickupQuery = useGetPickupQuery({ pickupId });
  const [updatePickup] = useUpdatePickupMutation();
  const awaitMutation = useAwaitMutation();
  const title = t('pickups.form.editTitle');

  return (
    <QueryScreen title={title} errorTitle={t('pickups.detail.errorTitle')} query={pickupQuery}>
      {({ subject, scheduledAt, slot, agent, locality, street }) => (
        <PickupForm
          title={title}
          submitLabel={t('common.saveChanges')}
          subject={subject}
          defaultValues={{ day: new Date(scheduledAt), slot, agentId: agent.id, locality, street }}
          onSave={pickupFields =>
            awaitMutation(updatePickup({ pickupId, pickupFields }), t('pickups.form.updated'))
          }
          onSaved={navigation.goBack}
        />
      )}
    </QueryScreen>
  );
}
