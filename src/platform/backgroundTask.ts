export interface BackgroundTask {
  /**
   * Makes Android run `task` about every 15 minutes while the phone has a network and the app is not in the
   * foreground. It must be called when the bundle loads, and `task` must not reject. iOS never runs it.
   */
  registerTask(task: () => Promise<void>): void;
}
