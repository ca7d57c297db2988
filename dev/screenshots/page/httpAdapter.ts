import { type AxiosAdapter, AxiosError } from 'axios';

import { trackRequest } from './idle';
import type { ResponseOverride, ResponseOverrides } from './types';
import { useDeviceState } from '../../preview/deviceState';
import { offlineAwareAdapter } from '../../preview/fakes/system';

function findOverride(overrides: ResponseOverrides, path = ''): ResponseOverride | undefined {
  return Object.entries(overrides).find(([pattern]) =>
    new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`).test(path),
  )?.[1];
}

/** Applies `overrides` while online. Once `signal` aborts, no request ends, which stops the app's retries. */
export function createHttpAdapter(overrides: ResponseOverrides, signal: AbortSignal): AxiosAdapter {
  return async config => {
    const override = findOverride(overrides, config.url);
    if (signal.aborted || override === 'pending') {
      return new Promise(() => undefined);
    }
    if (!override || !useDeviceState.getState().isOnline) {
      return trackRequest(offlineAwareAdapter(config));
    }
    if ('patch' in override) {
      const response = await trackRequest(offlineAwareAdapter(config));
      return { ...response, data: { ...JSON.parse(response.data), ...override.patch } };
    }
    const response = { status: override.status, statusText: '', data: override.body, headers: {}, config };
    if (response.status >= 400) {
      throw new AxiosError(`Overridden with status=${response.status}`, undefined, config, null, response);
    }
    return response;
  };
}
