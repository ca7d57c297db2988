/** The files that the system and the libraries write for the app. Unsent work is not among them. */
export interface DeviceCaches {
  /** Deletes the cached images and HTTP responses. */
  clearResponseCaches(): Promise<void>;
  /** Also deletes the pickers' copies and the exported files, which an open screen may still need. */
  clearAllCaches(): Promise<void>;
}
