import { skipToken } from '@reduxjs/toolkit/query';
import { addDays } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { PickupForm } from './PickupForm';
import type { PickupFields } from './pickupSchema';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { type MutationResult, useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useChangeTracker } from '../../hooks/useChangeTracker';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useWriteAttempts } from '../../hooks/useWriteAttempts';
import type { PickupDetail, VehicleDetail } from '../../services/generated/api';
import { useBookPickupMutation, useGetPickupQuery, useUpdatePickupMutation } from '../../services/pickupsApi';
import { useGetVehicleQuery } from '../../services/vehiclesApi';
import type { StackScreenProps } from '../../types/navigation';
import { joinDetails } from '../../utils/formatting';

interface BookingFormProps {
  vehicle: VehicleDetail;
  /** A failed attempt, whose address the new booking starts from. */
  previousPickup?: PickupDetail;
}

function BookingForm({ vehicle, previousPickup }: BookingFormProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [bookPickup] = useBookPickupMutation();
  const awaitMutation = useAwaitMutation();
  const dates = useDateFormatter();
  const [updatePickup] = useUpdatePickupMutation();
  const trackChanges = useChangeTracker<PickupFields>();
  const { savedId, attemptWrite } = useWriteAttempts();
  const { currentData: savedPickup } = useGetPickupQuery(savedId ? { pickupId: savedId } : skipToken);
  const summary =
    savedPickup &&
    joinDetails(savedPickup.agent.name, dates.formatPickupTime(savedPickup), savedPickup.address);

  function savePickup(fields: PickupFields): Promise<MutationResult<{ id: string }>> {
    const pickupChanges = trackChanges(fields);
    if (!savedId) {
      return attemptWrite(id =>
        awaitMutation(
          bookPickup({ pickupCreate: { ...fields, id, vehicleId: vehicle.id } }),
          t('pickups.form.booked'),
        ),
      );
    }
    return awaitMutation(updatePickup({ pickupId: savedId, pickupChanges }), t('pickups.form.updated'));
  }

  return (
    <PickupForm
      title={t('pickups.book')}
      submitLabel={t(savedId ? 'common.saveChanges' : 'pickups.book')}
      subject={vehicle.subject}
      defaultValues={{
        day: addDays(new Date(), 1),
        slot: 'morning',
        agentId: '',
        locality: previousPickup?.locality ?? null,
        street: previousPickup?.street ?? vehicle.customerContact?.address ?? '',
      }}
      earlierAttempt={savedId ? { summary } : undefined}
      onSave={savePickup}
      onSaved={pickupId => navigation.replace('PickupDetail', { pickupId })}
    />
  );
}

export function BookPickupScreen({ route }: StackScreenProps<'BookPickup'>) {
  const { t } = useTranslation();
  const vehicleQuery = useGetVehicleQuery({ vehicleId: route.params.vehicleId });
  const previousPickupId = vehicleQuery.currentData?.pickups
    .filter(({ status }) => status === 'failed')
    .at(-1)?.id;
  const previousPickupQuery = useGetPickupQuery(
    previousPickupId ? { pickupId: previousPickupId } : skipToken,
  );
  const screenProps = { title: t('pickups.book'), errorTitle: t('vehicles.detail.errorTitle') };

  return (
    <QueryScreen query={vehicleQuery} {...screenProps}>
      {vehicle =>
        previousPickupId ? (
          <QueryScreen query={previousPickupQuery} {...screenProps}>
            {previousPickup => <BookingForm vehicle={vehicle} previousPickup={previousPickup} />}
          </QueryScreen>
        ) : (
          <BookingForm vehicle={vehicle} />
        )
      }
    </QueryScreen>
  );
}
