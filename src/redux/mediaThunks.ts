import type { AppThunk } from './rootReducer';
import type { MediaUri } from '../platform/views';

export function getAuthorizedUri(path: string): AppThunk<MediaUri> {
  return (_dispatch, _getState, { apiClient }) => apiClient.buildAuthorizedUri(path);
}

export function refreshAccessToken(): AppThunk {
  return (_dispatch, _getState, { apiClient }) => apiClient.refreshAccessToken();
}
