import { generatedApi } from './generated/api';
import { zErasureDetail, zServerStatus } from './generated/zod.gen';

export const { useGetLeadErasureQuery, useGetServerStatusQuery, useLazyCheckHealthQuery } =
  generatedApi.enhanceEndpoints({
    endpoints: {
      getLeadErasure: { responseSchema: zErasureDetail },
      getServerStatus: { responseSchema: zServerStatus },
    },
  });
