import { TASK_AND_HOME_TAGS } from './baseApi';
import { generatedApi, type PickupDetail } from './generated/api';
import {
  zListAgentAvailabilityResponse,
  zLocalitySuggestion,
  zPickupBoard,
  zPickupDetail,
  zSearchLocalitiesResponse,
} from './generated/zod.gen';
import { getListTags } from './pagination';
import { allowReceipt } from './writeReceipt';

function getPickupTags(_result: unknown, _error: unknown, { pickupId }: { pickupId: string }) {
  return [{ type: 'Pickup', id: pickupId }, 'VehicleList', ...TASK_AND_HOME_TAGS] as const;
}

// A pickup shows its lead's details and interactions, and a stage move changes its status.
function getParentTags(pickup: PickupDetail) {
  return [
    { type: 'Lead', id: pickup.leadId },
    { type: 'Vehicle', id: pickup.vehicleId },
  ] as const;
}

export const pickupsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getPickup: {
      responseSchema: zPickupDetail,
      providesTags: (pickup, _error, { pickupId }) => [
        { type: 'Pickup', id: pickupId },
        ...(pickup ? getParentTags(pickup) : []),
        ...(pickup?.interactions ?? []).map(({ id }) => ({ type: 'Interaction', id }) as const),
      ],
    },
    listAgentAvailability: { responseSchema: zListAgentAvailabilityResponse },
    getPickupBoard: {
      responseSchema: zPickupBoard,
      providesTags: board => [
        ...getListTags('VehicleList'),
        'User',
        ...(board?.agents ?? []).flatMap(({ stops }) =>
          stops.map(({ id }) => ({ type: 'Pickup', id }) as const),
        ),
      ],
    },
    suggestLocality: { responseSchema: zLocalitySuggestion, keepUnusedDataFor: 0 },
    searchLocalities: { responseSchema: zSearchLocalitiesResponse },
    bookPickup: {
      responseSchema: allowReceipt(zPickupDetail),
      invalidatesTags: (_result, _error, { pickupCreate }) => [
        { type: 'Vehicle', id: pickupCreate.vehicleId },
        'VehicleList',
        ...TASK_AND_HOME_TAGS,
      ],
    },
    updatePickup: { responseSchema: zPickupDetail, invalidatesTags: getPickupTags },
    startPickup: { responseSchema: allowReceipt(zPickupDetail), invalidatesTags: getPickupTags },
    failPickup: { responseSchema: allowReceipt(zPickupDetail), invalidatesTags: getPickupTags },
  },
});

export const {
  useBookPickupMutation,
  useGetPickupBoardQuery,
  useGetPickupQuery,
  useListAgentAvailabilityQuery,
  useSearchLocalitiesQuery,
  useSuggestLocalityQuery,
  useUpdatePickupMutation,
} = pickupsApi;
