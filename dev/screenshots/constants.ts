import path from 'node:path';

import { parseLocalTime } from '../../e2e/support/TestServer';

/** A Wednesday. The demo data is seeded at this time, and every scene starts at it. */
export const SCENE_TIME = parseLocalTime('2026-06-17 11:30');

export const HARNESS_BUNDLE_PATH = '/dev/screenshots/page/index.bundle?platform=web';
export const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
