/** localStorage keys. The end-to-end tests set them before the page loads. */
export const TOKENS_KEY = 'preview.tokens';
export const DEVICE_STATE_KEY = 'preview.device';
