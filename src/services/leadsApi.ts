import { TASK_AND_HOME_TAGS } from './baseApi';
import { generatedApi, type LeadPage, type ListLeadsApiArg } from './generated/api';
import {
  zFindDuplicateLeadsResponse,
  zInteractionDetail,
  zKnownCustomer,
  zLeadDetail,
  zLeadPage,
  zListFollowUpRulesResponse,
  zVehicleDetail,
} from './generated/zod.gen';
import { type Cursor, cursorPaginationOptions, getListTags, type PageFilters } from './pagination';
import { allowReceipt } from './writeReceipt';

type LeadFilters = PageFilters<ListLeadsApiArg>;

function getLeadTags(_result: unknown, _error: unknown, { leadId }: { leadId: string }) {
  return [{ type: 'Lead', id: leadId }, 'LeadList', ...TASK_AND_HOME_TAGS] as const;
}

function getLeadAndVehicleListTags(_result: unknown, _error: unknown, { leadId }: { leadId: string }) {
  return [{ type: 'Lead', id: leadId }, 'LeadList', 'VehicleList', ...TASK_AND_HOME_TAGS] as const;
}

function getInteractionTags(_result: unknown, _error: unknown, { interactionId }: { interactionId: string }) {
  return [{ type: 'Interaction', id: interactionId }, 'LeadList', ...TASK_AND_HOME_TAGS] as const;
}

export const leadsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getLead: {
        responseSchema: zLeadDetail,
        providesTags: (lead, _error, { leadId }) => [
          { type: 'Lead', id: leadId },
          ...(lead?.otherLeads ?? []).map(({ id }) => ({ type: 'Lead', id }) as const),
          ...(lead?.otherLeads ?? []).map(({ id }) => ({ type: 'OtherLead', id }) as const),
          ...(lead?.vehicleId ? [{ type: 'Vehicle', id: lead.vehicleId } as const] : []),
          ...(lead?.interactions ?? []).map(({ id }) => ({ type: 'Interaction', id }) as const),
        ],
      },
      findDuplicateLeads: { responseSchema: zFindDuplicateLeadsResponse },
      findKnownCustomer: { responseSchema: zKnownCustomer.nullable(), keepUnusedDataFor: 0 },
      listFollowUpRules: { responseSchema: zListFollowUpRulesResponse, providesTags: ['FollowUpRule'] },
      createLead: {
        responseSchema: allowReceipt(zLeadDetail),
        // The customer's other leads now list the new one.
        invalidatesTags: lead => [
          'LeadList',
          'Home',
          ...(lead && 'otherLeads' in lead ? lead.otherLeads : []).map(
            ({ id }) => ({ type: 'Lead', id }) as const,
          ),
        ],
      },
      updateLead: { responseSchema: zLeadDetail, invalidatesTags: getLeadAndVehicleListTags },
      // The `Lead` tag would also refetch the deleted lead, whose screen is still open.
      deleteLead: {
        invalidatesTags: (_result, _error, { leadId }) => [
          { type: 'OtherLead', id: leadId },
          'LeadList',
          ...TASK_AND_HOME_TAGS,
        ],
      },
      changeLeadStatus: { responseSchema: allowReceipt(zLeadDetail), invalidatesTags: getLeadTags },
      changeLeadOwner: { responseSchema: zLeadDetail, invalidatesTags: getLeadTags },
      convertLead: { responseSchema: zVehicleDetail, invalidatesTags: getLeadAndVehicleListTags },
      logInteraction: { responseSchema: allowReceipt(zInteractionDetail), invalidatesTags: getLeadTags },
      getInteraction: { responseSchema: zInteractionDetail },
      updateInteraction: { responseSchema: zInteractionDetail, invalidatesTags: getInteractionTags },
      deleteInteraction: { invalidatesTags: getInteractionTags },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listLeadPages: build.infiniteQuery<LeadPage, LeadFilters, Cursor>({
        query: ({ queryArg, pageParam }) => ({ url: '/leads', params: { ...queryArg, cursor: pageParam } }),
        infiniteQueryOptions: cursorPaginationOptions,
        responseSchema: zLeadPage,
        providesTags: list => getListTags('LeadList', list),
      }),
    }),
  });

export const {
  useChangeLeadOwnerMutation,
  useConvertLeadMutation,
  useDeleteInteractionMutation,
  useDeleteLeadMutation,
  useFindDuplicateLeadsQuery,
  useFindKnownCustomerQuery,
  useGetInteractionQuery,
  useGetLeadQuery,
  useListFollowUpRulesQuery,
  useListLeadPagesInfiniteQuery,
  useUpdateInteractionMutation,
  useUpdateLeadMutation,
} = leadsApi;
