import { generatedApi } from './generated/api';
import { zVehiclePayments } from './generated/zod.gen';
import { getVehicleTags } from './vehiclesApi';

const paymentsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getVehiclePayments: {
      responseSchema: zVehiclePayments,
      providesTags: (_result, _error, { vehicleId }) => [{ type: 'Vehicle', id: vehicleId }],
    },
    setAgreedPrice: { responseSchema: zVehiclePayments, invalidatesTags: getVehicleTags },
    recordPayment: { responseSchema: zVehiclePayments, invalidatesTags: getVehicleTags },
    voidPayment: { responseSchema: zVehiclePayments, invalidatesTags: getVehicleTags },
  },
});

export const {
  useGetVehiclePaymentsQuery,
  useRecordPaymentMutation,
  useSetAgreedPriceMutation,
  useVoidPaymentMutation,
} = paymentsApi;
