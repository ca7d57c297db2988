import { skipToken } from '@reduxjs/toolkit/query';
import { addDays } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { PickupForm } from './PickupForm';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { PickupDetail, VehicleDetail } from '../../services/generated/api';
import { useBookPickupMutation, useGetPickupQuery } from '../../services/pickupsApi';
import { useGetVehicleQuery } from '../../services/vehiclesApi';
import type { StackScreenProps } from '../../types/navigation';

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
  // Every submission sends the same id, so a retry after a lost response is idempotent.
  const [pickupId] = useState(() => generateUuid());

  return (
    <PickupForm
      title={t('pickups.book')}
      submitLabel={t('pickups.book')}
      subject={vehicle.subject}
      defaultValues={{
        day: addDays(new Date(), 1),
        slot: 'morning',
        agentId: '',
        locality: previousPickup?.locality ?? null,
        street: previousPickup?.street ?? vehicle.customerContact?.address ?? '',
      }}
      onSave={fields =>
        awaitMutation(
          bookPickup({ pickupCreate: { ...fields, id: pickupId, vehicleId: vehicle.id } }),
          t('pickups.form.booked'),
        )
      }
      onSaved={() => navigation.replace('PickupDetail', { pickupId })}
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
