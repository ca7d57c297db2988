import type { AuthTokens } from '../../../src/services/generated/api';
import type { LocationState } from '../../preview/deviceState';

/** A request that never ends, a response that replaces the server's, or fields merged into the server's. */
export type ResponseOverride = 'pending' | { status: number; body: unknown } | { patch: object };

/** Keyed by request path, in which `*` matches one segment. */
export type ResponseOverrides = Record<string, ResponseOverride>;

export interface DeviceOptions {
  locationState?: LocationState;
  areNotificationsAllowed?: boolean;
  areExactAlarmsDenied?: boolean;
  isCameraDenied?: boolean;
  /** Makes the map throw while it renders, which reaches the app's error boundary. */
  isMapBroken?: boolean;
}

export interface LaunchOptions {
  apiBaseUrl: string;
  tokens: AuthTokens | null;
  path: string;
  responses: ResponseOverrides;
  device: DeviceOptions;
}

declare global {
  interface Window {
    /** The page's interface to Playwright. */
    harness: {
      launchApp(options: LaunchOptions): Promise<void>;
      stopApp(): void;
      setResponse(requestPath: string, override: ResponseOverride): void;
      setFontScale(fontScale: number): void;
      /** Resolves to whether anything scrolled. */
      scrollTo(edge: 'start' | 'end'): Promise<boolean>;
      waitUntilIdle(): Promise<void>;
    };
  }
}
