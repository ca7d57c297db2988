export type Unsubscribe = () => void;

export interface Connectivity {
  /** Calls `listener` with the current state as soon as it is known, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` when the app leaves or returns to the foreground. */
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface Permissions {
  /** Prompts if the user has not decided yet. Resolves to whether the permission is granted. */
  requestLocationPermission(): Promise<boolean>;
  openAppSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
}

/** Each method rejects if the phone has no app for it. `phone` is in E.164. */
export interface ExternalApps {
  openDialer(phone: string): Promise<void>;
  /** Opens the chat with `text` as its unsent draft, as `openSms` does. */
  openWhatsApp(phone: string, text?: string): Promise<void>;
  openSms(phone: string, text?: string): Promise<void>;
  /** `destination` is an address, or coordinates as "lat,lng". */
  openMaps(destination: string): Promise<void>;
}

/** Source of `scrapline://` URLs that open a screen. */
export interface DeepLinks {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface CrashReporter {
  /** Never throws: a report that cannot be delivered is dropped. */
  recordError(error: Error): void;
}

export interface DeviceInfo {
  getDeviceId(): Promise<string>;
}

export interface DeviceLocale {
  /** The BCP 47 tag, such as "hi-IN", that the system's settings give this app. */
  getLanguageTag(): string;
}
