export const API_PORT = Number(process.env.E2E_API_PORT ?? 8001);
export const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8091);

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
