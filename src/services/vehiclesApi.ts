import { TASK_AND_HOME_TAGS } from './baseApi';
import { generatedApi, type ListVehiclesApiArg, type VehiclePage } from './generated/api';
import { zStageCatalog, zVehicleCounts, zVehicleDetail, zVehiclePage } from './generated/zod.gen';
import { type Cursor, cursorPaginationOptions, getListTags, type PageFilters } from './pagination';

type VehicleFilters = PageFilters<ListVehiclesApiArg>;

export function getVehicleTags(_result: unknown, _error: unknown, { vehicleId }: { vehicleId: string }) {
  return [{ type: 'Vehicle', id: vehicleId }, 'VehicleList', ...TASK_AND_HOME_TAGS] as const;
}

function getVehicleAndLeadTags(...tagArguments: Parameters<typeof getVehicleTags>) {
  return [...getVehicleTags(...tagArguments), 'Lead', 'LeadList', 'OtherLead'] as const;
}

export const vehiclesApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getStageCatalog: { responseSchema: zStageCatalog },
      countVehicles: { responseSchema: zVehicleCounts, providesTags: getListTags('VehicleList') },
      getVehicle: {
        responseSchema: zVehicleDetail,
        providesTags: (vehicle, _error, { vehicleId }) => [
          { type: 'Vehicle', id: vehicleId },
          ...(vehicle ? [{ type: 'Lead', id: vehicle.leadId } as const] : []),
          ...(vehicle?.pickups ?? []).map(({ id }) => ({ type: 'Pickup', id }) as const),
        ],
      },
      advanceStage: { responseSchema: zVehicleDetail, invalidatesTags: getVehicleTags },
      rollBackStage: { responseSchema: zVehicleDetail, invalidatesTags: getVehicleTags },
      correctStage: { responseSchema: zVehicleDetail, invalidatesTags: getVehicleTags },
      holdVehicle: { responseSchema: zVehicleDetail, invalidatesTags: getVehicleTags },
      releaseHold: { responseSchema: zVehicleDetail, invalidatesTags: getVehicleTags },
      recordDepositCertificate: { responseSchema: zVehicleDetail, invalidatesTags: getVehicleTags },
      arrangeDropOff: { responseSchema: zVehicleDetail, invalidatesTags: getVehicleTags },
      setYardPosition: { responseSchema: zVehicleDetail, invalidatesTags: getVehicleTags },
      cancelOrder: { responseSchema: zVehicleDetail, invalidatesTags: getVehicleAndLeadTags },
      correctIdentity: { responseSchema: zVehicleDetail, invalidatesTags: getVehicleAndLeadTags },
      strikeEvidence: { responseSchema: zVehicleDetail, invalidatesTags: getVehicleTags },
      addEvidence: { responseSchema: zVehicleDetail, invalidatesTags: getVehicleTags },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listVehiclePages: build.infiniteQuery<VehiclePage, VehicleFilters, Cursor>({
        query: ({ queryArg, pageParam }) => ({
          url: '/vehicles',
          params: { ...queryArg, cursor: pageParam },
        }),
        infiniteQueryOptions: cursorPaginationOptions,
        responseSchema: zVehiclePage,
        providesTags: list => getListTags('VehicleList', list),
      }),
    }),
  });

export const {
  useArrangeDropOffMutation,
  useCancelOrderMutation,
  useCorrectIdentityMutation,
  useCountVehiclesQuery,
  useGetStageCatalogQuery,
  useGetVehicleQuery,
  useHoldVehicleMutation,
  useListVehiclePagesInfiniteQuery,
  useRecordDepositCertificateMutation,
  useReleaseHoldMutation,
  useRollBackStageMutation,
  useStrikeEvidenceMutation,
} = vehiclesApi;
