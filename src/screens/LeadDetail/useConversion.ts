import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { z } from 'zod';

import {
  identitySchema,
  requiredRegistrationSchema,
  toIdentityFields,
} from '../../components/leads/identitySchema';
import { type MutationResult, useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useWriteAttempts } from '../../hooks/useWriteAttempts';
import type { LeadDetail, VehicleDetail } from '../../services/generated/api';
import { useConvertLeadMutation, useUpdateLeadMutation } from '../../services/leadsApi';
import { useSetAgreedPriceMutation } from '../../services/paymentsApi';
import { useGetVehicleQuery } from '../../services/vehiclesApi';
import { moneySchema } from '../../utils/money';
import { pickChanges } from '../../utils/pickChanges';

export const conversionSchema = identitySchema
  .pick({ isUnregistered: true, confirmsClosedOrder: true })
  .extend({ registrationNumber: requiredRegistrationSchema, agreedPricePaise: moneySchema });

type ConversionFields = z.output<typeof conversionSchema>;

/** Converts `lead`, or changes its order if an earlier attempt turns out to have converted it. */
export function useConversion(lead: LeadDetail) {
  const awaitMutation = useAwaitMutation();
  const [convertLead] = useConvertLeadMutation();
  const [updateLead] = useUpdateLeadMutation();
  const [setAgreedPrice] = useSetAgreedPriceMutation();
  const [initialFields] = useState(() => toIdentityFields(lead));
  const { savedId, attemptWrite } = useWriteAttempts();
  const { id: leadId, vehicleId } = lead;
  const { currentData: savedVehicle } = useGetVehicleQuery(savedId && vehicleId ? { vehicleId } : skipToken);

  async function changeOrder(
    vehicle: VehicleDetail,
    { agreedPricePaise, ...fields }: ConversionFields,
  ): Promise<MutationResult<VehicleDetail>> {
    const leadChanges = pickChanges(fields, toIdentityFields(vehicle.subject));
    let result: MutationResult = { status: 'sent', data: vehicle };
    if (leadChanges.registrationNumber !== undefined || leadChanges.isUnregistered !== undefined) {
      result = await awaitMutation(updateLead({ leadId, leadChanges }));
    }
    if (result.status === 'sent' && agreedPricePaise !== vehicle.agreedPricePaise) {
      result = await attemptWrite(id =>
        awaitMutation(setAgreedPrice({ vehicleId: vehicle.id, priceUpdate: { id, agreedPricePaise } })),
      );
    }
    return result.status === 'sent' ? { status: 'sent', data: vehicle } : result;
  }

  function saveConversion(conversion: ConversionFields): Promise<MutationResult<VehicleDetail>> {
    if (savedVehicle) {
      return changeOrder(savedVehicle, conversion);
    }
    const { agreedPricePaise, ...fields } = conversion;
    const changes = pickChanges(fields, initialFields);
    return attemptWrite(id =>
      awaitMutation(convertLead({ leadId, leadConversion: { ...changes, id, agreedPricePaise } })),
    );
  }

  return { saveConversion, savedVehicle };
}
