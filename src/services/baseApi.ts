import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';

import type { ApiClient } from './ApiClient';
import type { MutationLog } from './MutationLog';
import { type ApiError, toApiError, toSchemaError } from './apiError';
import type { NotificationPresenter } from './notifications/NotificationPresenter';
import type { CreateWebSocket } from './realtime/EventSocket';
import { type FormUpload, uploadForm } from './uploadForm';
import type { DevicePlatform } from '../platform/PlatformContext';
import type { Mutex } from '../utils/Mutex';

/** The `extraArgument` of every thunk and query. */
export interface AppServices {
  /** The picks of media that are open or importing. Only the last to end may delete the picker's files. */
  activePicks: Set<Promise<unknown>>;
  apiClient: ApiClient;
  createWebSocket: CreateWebSocket;
  /** Stores the offline cache now. */
  flushCache(): Promise<void>;
  mutationLog: MutationLog;
  notificationPresenter: NotificationPresenter;
  platform: DevicePlatform;
  /** Serializes access to the stored queue and drafts. */
  storageMutex: Mutex;
}

interface JsonRequest extends Omit<AxiosRequestConfig, 'data'> {
  body?: unknown;
}

const sendApiRequest: BaseQueryFn<JsonRequest | FormUpload, unknown, ApiError> = async (
  request,
  { extra, type },
) => {
  const { apiClient, mutationLog } = extra as AppServices;
  try {
    if ('form' in request) {
      return { data: await uploadForm(apiClient, request) };
    }
    const { body, ...config } = request;
    const sendRequest = (mutationId?: string) =>
      apiClient.sendRequest({
        ...config,
        headers: { ...config.headers, 'X-Mutation-Id': mutationId },
        data: body,
      });
    return { data: await (type === 'mutation' ? mutationLog.trackRequest(sendRequest) : sendRequest()) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** Lead, pickup and stage writes also change the automatic tasks and Home. */
export const TASK_AND_HOME_TAGS = ['Task', 'TaskList', 'Home'] as const;

/** The figures on a manager's Home. Unlike the Dashboard, they are refetched while their tab is hidden. */
export const DAY_FIGURES_TAG = { type: 'Home', id: 'dayFigures' } as const;

/** The `initiate` options of a query that no component subscribes to, and that must not use cached data. */
export const FORCE_FETCH_OPTIONS = { subscribe: false, forceRefetch: true };

/** The one API slice. `generated/api.ts` adds the endpoints; each `<feature>Api.ts` adds schemas and tags. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  tagTypes: [
    'Dashboard',
    'FollowUpRule',
    'Home',
    'Inbox',
    'Interaction',
    'Lead',
    'LeadList',
    'Materials',
    'NotificationSetting',
    'OtherLead',
    'Pickup',
    'Profile',
    'Task',
    'TaskList',
    'SavedReportList',
    'User',
    'Vehicle',
    'VehicleList',
  ],
  // By default, one slow request would delay the refetch of every other query.
  invalidationBehavior: 'immediately',
  refetchOnFocus: true,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  catchSchemaFailure: toSchemaError,
  endpoints: () => ({}),
});

export type CacheTag = Parameters<typeof baseApi.util.invalidateTags>[0][number];
