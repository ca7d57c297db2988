/** localStorage keys. The end-to-end tests set them before the page loads. */
export const TOKENS_KEY = 'preview.tokens';
export const DEVICE_STATE_KEY = 'preview.device';

/** sessionStorage key of every push and reminder that the simulated phone has displayed. */
export const DISPLAYED_PUSHES_KEY = 'preview.displayedPushes';
