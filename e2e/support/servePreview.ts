import { startPreviewServer } from '../../dev/previewServer';
import { API_PORT, PREVIEW_PORT } from './addresses';

startPreviewServer(PREVIEW_PORT, API_PORT).then(() => console.log('Preview ready'));
