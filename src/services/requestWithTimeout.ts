import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Sends a request and aborts it after `timeout`, which 0 disables. Android reports axios's own timeout as a
 * network error, which could not be told from an unreachable server.
 */
export async function requestWithTimeout(
  http: AxiosInstance,
  { timeout = REQUEST_TIMEOUT_MS, ...config }: AxiosRequestConfig,
): Promise<AxiosResponse> {
  if (timeout === 0) {
    return http.request(config);
  }
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), timeout);
  try {
    // The native timeout still ends a request while Android suspends timers in the background.
    return await http.request({ ...config, signal: abortController.signal, timeout: 2 * timeout });
  } finally {
    clearTimeout(timer);
  }
}
