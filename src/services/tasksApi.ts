import { generatedApi, type ListTasksApiArg, type TaskPage } from './generated/api';
import { zTaskDetail, zTaskPage, zWriteReceipt } from './generated/zod.gen';
import { type Cursor, cursorPaginationOptions, getListTags, type PageFilters } from './pagination';
import { allowReceipt } from './writeReceipt';

function getTaskTags(_result: unknown, _error: unknown, { taskId }: { taskId: string }) {
  return [{ type: 'Task', id: taskId }, 'TaskList', 'Home'] as const;
}

export const tasksApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getTask: {
        responseSchema: zTaskDetail,
        providesTags: (_result, _error, { taskId }) => [{ type: 'Task', id: taskId }],
      },
      createTask: { responseSchema: allowReceipt(zTaskDetail), invalidatesTags: ['TaskList', 'Home'] },
      updateTask: { responseSchema: zTaskDetail, invalidatesTags: getTaskTags },
      cancelTask: { responseSchema: zTaskDetail, invalidatesTags: getTaskTags },
      reopenTask: { responseSchema: zWriteReceipt, invalidatesTags: getTaskTags },
      startTask: { responseSchema: zWriteReceipt, invalidatesTags: getTaskTags },
      completeTask: { responseSchema: zWriteReceipt, invalidatesTags: getTaskTags },
      addComment: {
        responseSchema: zWriteReceipt,
        invalidatesTags: (_result, _error, { taskId }) => [{ type: 'Task', id: taskId }],
      },
      updateComment: { responseSchema: zWriteReceipt, invalidatesTags: ['Task'] },
      deleteComment: { invalidatesTags: ['Task'] },
      // The task is not refetched, so that its comments keep their "New" labels while it is open.
      markMentionsRead: { invalidatesTags: ['Home'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listTaskPages: build.infiniteQuery<TaskPage, PageFilters<ListTasksApiArg>, Cursor>({
        query: ({ queryArg, pageParam }) => ({ url: '/tasks', params: { ...queryArg, cursor: pageParam } }),
        infiniteQueryOptions: cursorPaginationOptions,
        responseSchema: zTaskPage,
        providesTags: list => getListTags('TaskList', list),
      }),
    }),
  });

export const {
  useCancelTaskMutation,
  useDeleteCommentMutation,
  useGetTaskQuery,
  useListTaskPagesInfiniteQuery,
  useMarkMentionsReadMutation,
  useReopenTaskMutation,
  useUpdateCommentMutation,
  useUpdateTaskMutation,
} = tasksApi;
