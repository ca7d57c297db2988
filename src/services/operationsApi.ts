import { generatedApi } from './generated/api';
import { zServerStatus } from './generated/zod.gen';

export const { useGetServerStatusQuery, useLazyCheckHealthQuery } = generatedApi.enhanceEndpoints({
  endpoints: { getServerStatus: { responseSchema: zServerStatus } },
});
