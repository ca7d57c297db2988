import { skipToken } from '@reduxjs/toolkit/query';
import { addDays } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickupForm } from './PickupForm';
import type { PickupFields } from './pickupSchema';
import { removeLocalitySuffix } from './streetAddress';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PapersNotice } from '../../components/papers/PapersNotice';
import { Skeleton } from '../../components/skeleton/Skeleton';
import { type MutationResult, useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useChangeTracker } from '../../hooks/useChangeTracker';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useWriteAttempts } from '../../hooks/useWriteAttempts';
import type { LocalitySummary, PickupDetail, VehicleDetail } from '../../services/generated/api';
import {
  useBookPickupMutation,
  useGetPickupQuery,
  useSuggestLocalityQuery,
  useUpdatePickupMutation,
} from '../../services/pickupsApi';
import { useGetVehicleQuery } from '../../services/vehiclesApi';
import type { BoardSelection, StackScreenProps } from '../../types/navigation';
import { joinDetails } from '../../utils/formatting';

interface BookingFormProps {
  vehicle: VehicleDetail;
  /** A failed attempt, whose address and instructions the new booking starts from. */
  previousPickup?: PickupDetail;
  suggestedLocality?: LocalitySummary | null;
  boardSelection?: BoardSelection;
}

function getPrefilledValues({ vehicle, previousPickup, suggestedLocality = null }: BookingFormProps) {
  if (previousPickup) {
    const { locality, street, instructions, transportMethod } = previousPickup;
    return { locality, street, instructions, transportMethod };
  }
  const address = vehicle.customerContact?.address ?? '';
  return {
    locality: suggestedLocality,
    street: suggestedLocality ? removeLocalitySuffix(address, suggestedLocality.label) : address,
    instructions: vehicle.leadNotes,
    transportMethod: null,
  };
}

function BookingForm(props: BookingFormProps) {
  const { vehicle, boardSelection } = props;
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
      notices={<PapersNotice leadId={vehicle.leadId} papers={vehicle.papers} />}
      defaultValues={{
        day: boardSelection?.date ? dates.parseCalendarDate(boardSelection.date) : addDays(new Date(), 1),
        slot: boardSelection?.slot ?? 'morning',
        agentId: boardSelection?.agentId ?? '',
        ...getPrefilledValues(props),
      }}
      earlierAttempt={savedId ? { summary } : undefined}
      onSave={savePickup}
      onSaved={pickupId =>
        boardSelection ? navigation.goBack() : navigation.replace('PickupDetail', { pickupId })
      }
    />
  );
}

/** Renders the form once the server has matched the lead's address to an area, or has failed to. */
function FirstBookingForm(formProps: BookingFormProps) {
  const { t } = useTranslation();
  const { id: vehicleId, customerContact } = formProps.vehicle;
  // Nothing may start a second request, because the skeleton would replace the open form.
  const [hasAddress] = useState(Boolean(customerContact?.address));
  const { data: suggestion, isLoading } = useSuggestLocalityQuery(hasAddress ? { vehicleId } : skipToken, {
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  return isLoading ? (
    <Screen title={t('pickups.book')}>
      <ScrollBody>
        <Skeleton shape="form" />
      </ScrollBody>
    </Screen>
  ) : (
    <BookingForm {...formProps} suggestedLocality={suggestion?.locality} />
  );
}

export function BookPickupScreen({ route }: StackScreenProps<'BookPickup'>) {
  const { t } = useTranslation();
  const { vehicleId, boardSelection } = route.params;
  const vehicleQuery = useGetVehicleQuery({ vehicleId });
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
            {previousPickup => (
              <BookingForm
                vehicle={vehicle}
                previousPickup={previousPickup}
                boardSelection={boardSelection}
              />
            )}
          </QueryScreen>
        ) : (
          <FirstBookingForm vehicle={vehicle} boardSelection={boardSelection} />
        )
      }
    </QueryScreen>
  );
}
