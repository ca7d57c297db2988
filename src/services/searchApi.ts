import { generatedApi } from './generated/api';
import { zSearchResults } from './generated/zod.gen';
import { getListTags } from './pagination';

const searchApi = generatedApi.enhanceEndpoints({
  endpoints: {
    searchRecords: {
      responseSchema: zSearchResults,
      providesTags: [...getListTags('VehicleList'), ...getListTags('LeadList'), ...getListTags('TaskList')],
    },
  },
});

export const { useSearchRecordsQuery } = searchApi;
