import { neighbourUrl } from '../../dev/addresses';

/** `E2E_DEV_PORT` names a running `npm run dev` to test against, which skips the exports. */
export const APP_PORT = Number(process.env.E2E_DEV_PORT ?? process.env.E2E_PORT ?? 8190);
export const APP_URL = `http://localhost:${APP_PORT}`;
export const PRODUCTION_URL = neighbourUrl(APP_PORT, 'production');
