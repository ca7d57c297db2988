import { generatedApi } from './generated/api';
import { zListRatesResponse, zListVehicleModelsResponse } from './generated/zod.gen';

const pricingApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Rate'],
  endpoints: {
    listRates: { responseSchema: zListRatesResponse, providesTags: ['Rate'] },
    // Setting the rates is one of the setup steps on Home.
    saveRate: { invalidatesTags: ['Rate', 'Home'] },
    listVehicleModels: { responseSchema: zListVehicleModelsResponse },
  },
});

export const { useListRatesQuery, useListVehicleModelsQuery, useSaveRateMutation } = pricingApi;
