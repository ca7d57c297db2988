import { skipToken } from '@reduxjs/toolkit/query';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import {
  identitySchema,
  requiredRegistrationSchema,
  toIdentityFields,
} from '../../components/leads/identitySchema';
import { type MutationResult, useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useChangeTracker } from '../../hooks/useChangeTracker';
import { useWriteAttempts } from '../../hooks/useWriteAttempts';
import type { LeadDetail, VehicleDetail } from '../../services/generated/api';
import { useConvertLeadMutation, useUpdateLeadMutation } from '../../services/leadsApi';
import { useSetAgreedPriceMutation } from '../../services/paymentsApi';
import { useArrangeDropOffMutation, useGetVehicleQuery } from '../../services/vehiclesApi';
import { moneySchema } from '../../utils/money';

export const conversionSchema = identitySchema
  .pick({ isUnregistered: true, confirmsClosedOrder: true })
  .extend({
    registrationNumber: requiredRegistrationSchema,
    agreedPricePaise: moneySchema,
    isDropOff: z.boolean(),
  });

type ConversionFields = z.output<typeof conversionSchema>;

/** Converts `lead`, or changes its order if an earlier attempt turns out to have converted it. */
export function useConversion(lead: LeadDetail) {
  const awaitMutation = useAwaitMutation();
  const [convertLead] = useConvertLeadMutation();
  const [updateLead] = useUpdateLeadMutation();
  const [setAgreedPrice] = useSetAgreedPriceMutation();
  const [arrangeDropOff] = useArrangeDropOffMutation();
  const trackChanges = useChangeTracker<ConversionFields>({
    ...toIdentityFields(lead),
    agreedPricePaise: lead.quotedPricePaise,
    isDropOff: false,
  });
  const { savedId, attemptWrite } = useWriteAttempts();
  const { id: leadId, vehicleId } = lead;
  const { currentData: savedVehicle } = useGetVehicleQuery(savedId && vehicleId ? { vehicleId } : skipToken);

  async function changeOrder(
    vehicle: VehicleDetail,
    { agreedPricePaise, isDropOff, ...leadChanges }: Partial<ConversionFields>,
  ): Promise<MutationResult<VehicleDetail>> {
    let result: MutationResult = { status: 'sent', data: vehicle };
    if (leadChanges.registrationNumber !== undefined || leadChanges.isUnregistered !== undefined) {
      result = await awaitMutation(updateLead({ leadId, leadChanges }));
    }
    if (
      result.status === 'sent' &&
      agreedPricePaise !== undefined &&
      agreedPricePaise !== vehicle.agreedPricePaise
    ) {
      result = await attemptWrite(id =>
        awaitMutation(setAgreedPrice({ vehicleId: vehicle.id, priceUpdate: { id, agreedPricePaise } })),
      );
    }
    if (result.status === 'sent' && isDropOff && !vehicle.isDropOff) {
      // The price change may have used this form's write id. A repeated drop-off changes nothing.
      result = await awaitMutation(
        arrangeDropOff({ vehicleId: vehicle.id, dropOffCreate: { id: generateUuid() } }),
      );
    }
    return result.status === 'sent' ? { status: 'sent', data: vehicle } : result;
  }

  function saveConversion(conversion: ConversionFields): Promise<MutationResult<VehicleDetail>> {
    const changes = trackChanges(conversion);
    if (savedVehicle) {
      return changeOrder(savedVehicle, changes);
    }
    const { agreedPricePaise, registrationNumber } = conversion;
    const expectedRegistration = changes.registrationNumber ? undefined : registrationNumber;
    return attemptWrite(id =>
      awaitMutation(
        convertLead({ leadId, leadConversion: { ...changes, id, agreedPricePaise, expectedRegistration } }),
      ),
    );
  }

  return { saveConversion, savedVehicle };
}
