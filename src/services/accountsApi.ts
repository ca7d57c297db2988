import { generatedApi } from './generated/api';
import {
  zAccountDetail,
  zCodeDelivery,
  zDepartmentSummary,
  zFollowUpRuleDetail,
  zListAccountsResponse,
  zListDepartmentsResponse,
  zOpenWork,
  zPasswordResetReceipt,
  zRedeemedAccount,
} from './generated/zod.gen';
import { allowReceipt } from './writeReceipt';

const USER_TAGS = ['User', 'Profile'] as const;
const WORK_TAGS = [
  'Home',
  'Lead',
  'LeadList',
  'Pickup',
  'Task',
  'TaskList',
  'Vehicle',
  'VehicleList',
] as const;
const REASSIGNMENT_TAGS = [...USER_TAGS, ...WORK_TAGS];

const accountsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    requestPasswordReset: { responseSchema: zPasswordResetReceipt },
    redeemCode: { responseSchema: zRedeemedAccount },
    getOwnAccount: { responseSchema: zAccountDetail, providesTags: ['Profile'] },
    updateOwnAccount: { responseSchema: zAccountDetail, invalidatesTags: USER_TAGS },

    listAccounts: { responseSchema: zListAccountsResponse, providesTags: ['User'] },
    getAccount: { responseSchema: zAccountDetail, providesTags: ['User'] },
    countOpenWork: { responseSchema: zOpenWork, providesTags: ['User'] },
    inviteUser: { responseSchema: allowReceipt(zCodeDelivery), invalidatesTags: ['User'] },
    issueAccountCode: { responseSchema: zCodeDelivery, invalidatesTags: ['User'] },
    activateUser: { responseSchema: zAccountDetail, invalidatesTags: ['User'] },
    updateAccount: { responseSchema: zAccountDetail, invalidatesTags: REASSIGNMENT_TAGS },
    deactivateUser: { responseSchema: zAccountDetail, invalidatesTags: REASSIGNMENT_TAGS },
    reassignWork: { invalidatesTags: REASSIGNMENT_TAGS },

    // Departments share the users' tag: each side's response includes data of the other.
    listDepartments: { responseSchema: zListDepartmentsResponse, providesTags: ['User'] },
    createDepartment: { responseSchema: zDepartmentSummary, invalidatesTags: ['User'] },
    updateDepartment: { responseSchema: zDepartmentSummary, invalidatesTags: USER_TAGS },
    deleteDepartment: { invalidatesTags: USER_TAGS },

    saveFollowUpRule: { responseSchema: zFollowUpRuleDetail, invalidatesTags: ['FollowUpRule'] },
  },
});

export const {
  useActivateUserMutation,
  useChangePasswordMutation,
  useCountOpenWorkQuery,
  useCreateDepartmentMutation,
  useDeactivateUserMutation,
  useDeleteDepartmentMutation,
  useGetAccountQuery,
  useGetOwnAccountQuery,
  useInviteUserMutation,
  useIssueAccountCodeMutation,
  useListAccountsQuery,
  useListDepartmentsQuery,
  useReassignWorkMutation,
  useRedeemCodeMutation,
  useRequestPasswordResetMutation,
  useSaveFollowUpRuleMutation,
  useUpdateAccountMutation,
  useUpdateDepartmentMutation,
  useUpdateOwnAccountMutation,
} = accountsApi;
