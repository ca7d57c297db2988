import { useTranslation } from 'react-i18next';

import { PickupForm } from './PickupForm';
import { type PickupFields, toPickupFields } from './pickupSchema';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { PapersNotice } from '../../components/papers/PapersNotice';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useChangeTracker } from '../../hooks/useChangeTracker';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { PickupDetail } from '../../services/generated/api';
import { useGetPickupQuery, useUpdatePickupMutation } from '../../services/pickupsApi';
import type { StackScreenProps } from '../../types/navigation';

function EditPickupForm({ pickup }: { pickup: PickupDetail }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  const awaitMutation = useAwaitMutation();
  const [updatePickup] = useUpdatePickupMutation();
  const trackChanges = useChangeTracker<PickupFields>(toPickupFields(pickup, dates));
  const {
    id: pickupId,
    subject,
    scheduledAt,
    slot,
    agent,
    locality,
    street,
    instructions,
    transportMethod,
  } = pickup;

  return (
    <PickupForm
      title={t('pickups.form.editTitle')}
      submitLabel={t('common.saveChanges')}
      subject={subject}
      notices={<PapersNotice leadId={pickup.leadId} papers={pickup.papers} />}
      defaultValues={{
        day: new Date(scheduledAt),
        slot,
        agentId: agent.id,
        locality,
        street,
        instructions,
        transportMethod,
      }}
      onSave={fields =>
        awaitMutation(
          updatePickup({ pickupId, pickupChanges: trackChanges(fields) }),
          t('pickups.form.updated'),
        )
      }
      onSaved={() => navigation.goBack()}
    />
  );
}

export function EditPickupScreen({ route }: StackScreenProps<'EditPickup'>) {
  const { t } = useTranslation();
  const pickupQuery = useGetPickupQuery({ pickupId: route.params.pickupId });

  return (
    <QueryScreen
      title={t('pickups.form.editTitle')}
      errorTitle={t('pickups.detail.errorTitle')}
      query={pickupQuery}
    >
      {pickup => <EditPickupForm pickup={pickup} />}
    </QueryScreen>
  );
}
