/** The files that the system and the libraries write for the app. Unsent work is not among them. */
export interface DeviceCaches {
  /** Deletes what came from the server: the images in memory and on disk, HTTP responses and exported files. */
  clearResponseCaches(): Promise<void>;
  /** Also deletes the pickers' copies, which an open screen may still need. */
  clearAllCaches(): Promise<void>;
}
