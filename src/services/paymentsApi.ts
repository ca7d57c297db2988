import { generatedApi } from './generated/api';
import { zVehiclePayments } from './generated/zod.gen';
import { getVehicleTags } from './vehiclesApi';
import { allowReceipt } from './writeReceipt';

const paymentsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getVehiclePayments: {
      responseSchema: zVehiclePayments,
      providesTags: (_result, _error, { vehicleId }) => [{ type: 'Vehicle', id: vehicleId }],
    },
    setAgreedPrice: { responseSchema: allowReceipt(zVehiclePayments), invalidatesTags: getVehicleTags },
    recordPayment: { responseSchema: allowReceipt(zVehiclePayments), invalidatesTags: getVehicleTags },
    voidPayment: { responseSchema: allowReceipt(zVehiclePayments), invalidatesTags: getVehicleTags },
  },
});

export const {
  useGetVehiclePaymentsQuery,
  useRecordPaymentMutation,
  useSetAgreedPriceMutation,
  useVoidPaymentMutation,
} = paymentsApi;
