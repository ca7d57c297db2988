import { HARNESS_BUNDLE_PATH } from './constants';
import { API_PORT, PREVIEW_PORT } from '../../e2e/support/addresses';
import { startPreviewServer } from '../previewServer';

startPreviewServer(PREVIEW_PORT, API_PORT, HARNESS_BUNDLE_PATH).then(() => console.log('Harness ready'));
