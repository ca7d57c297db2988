import { generatedApi } from './generated/api';
import { zListRatesResponse, zListVehicleModelsResponse } from './generated/zod.gen';

const pricingApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Rate'],
  endpoints: {
    listRates: { responseSchema: zListRatesResponse, providesTags: ['Rate'] },
    saveRate: { invalidatesTags: ['Rate'] },
    listVehicleModels: { responseSchema: zListVehicleModelsResponse },
  },
});

export const { useListRatesQuery, useListVehicleModelsQuery, useSaveRateMutation } = pricingApi;
