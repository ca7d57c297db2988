import { generatedApi } from './generated/api';
import { zListUsersResponse, zUserProfile } from './generated/zod.gen';

export const usersApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getProfile: { responseSchema: zUserProfile, providesTags: ['Profile'] },
    listUsers: { responseSchema: zListUsersResponse, providesTags: ['User'] },
  },
});

export const { useGetProfileQuery, useListUsersQuery } = usersApi;
