export interface TextSharing {
  /** Opens the phone's share sheet. Resolves also when the user dismisses it. */
  shareText(text: string): Promise<void>;
}
