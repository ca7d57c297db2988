import { DAY_FIGURES_TAG } from './baseApi';
import {
  type AssignedPickupPage,
  type DueFollowUpPage,
  generatedApi,
  type Home,
  type TaskPage,
  type UnreadMentionPage,
  type VehiclePage,
} from './generated/api';
import {
  zAssignedPickupPage,
  zDueFollowUpPage,
  zHome,
  zTaskPage,
  zUnreadMentionPage,
  zVehiclePage,
} from './generated/zod.gen';
import { type Cursor, cursorPaginationOptions } from './pagination';

function buildSectionEndpoint(url: string) {
  return {
    query: ({ pageParam }: { pageParam: Cursor }) => ({ url, params: { cursor: pageParam } }),
    infiniteQueryOptions: cursorPaginationOptions,
    providesTags: ['Home'] as const,
  };
}

/**
 * Returns the cache tags of Home. A task displays its lead's name, and a change to a colleague's lead does
 * not invalidate `Home`.
 */
function getHomeTags(home?: Home) {
  const tasks = home ? [...home.tasks, ...home.teamTasks] : [];
  const leadIds = tasks.flatMap(({ relatedType, relatedId }) =>
    relatedType === 'lead' && relatedId ? [relatedId] : [],
  );
  // The figures also change with a colleague's lead.
  const figureTags = home?.dayFigures ? [DAY_FIGURES_TAG] : [];
  const setupTags = home?.setupProgress ? (['User'] as const) : [];
  return [
    'Home' as const,
    ...figureTags,
    ...setupTags,
    ...leadIds.map(id => ({ type: 'Lead', id }) as const),
  ];
}

export const homeApi = generatedApi
  .enhanceEndpoints({ endpoints: { getHome: { responseSchema: zHome, providesTags: getHomeTags } } })
  .injectEndpoints({
    endpoints: build => ({
      listAssignedPickupPages: build.infiniteQuery<AssignedPickupPage, void, Cursor>({
        ...buildSectionEndpoint('/home/pickups'),
        responseSchema: zAssignedPickupPage,
      }),
      listDueFollowUpPages: build.infiniteQuery<DueFollowUpPage, void, Cursor>({
        ...buildSectionEndpoint('/home/follow-ups'),
        responseSchema: zDueFollowUpPage,
      }),
      listQueuedVehiclePages: build.infiniteQuery<VehiclePage, void, Cursor>({
        ...buildSectionEndpoint('/home/vehicles'),
        responseSchema: zVehiclePage,
      }),
      listTeamTaskPages: build.infiniteQuery<TaskPage, void, Cursor>({
        ...buildSectionEndpoint('/home/team-tasks'),
        responseSchema: zTaskPage,
      }),
      listUnreadMentionPages: build.infiniteQuery<UnreadMentionPage, void, Cursor>({
        ...buildSectionEndpoint('/home/mentions'),
        responseSchema: zUnreadMentionPage,
      }),
    }),
  });

export const {
  useGetHomeQuery,
  useListAssignedPickupPagesInfiniteQuery,
  useListDueFollowUpPagesInfiniteQuery,
  useListQueuedVehiclePagesInfiniteQuery,
  useListTeamTaskPagesInfiniteQuery,
  useListUnreadMentionPagesInfiniteQuery,
} = homeApi;
