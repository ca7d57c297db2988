import { API_PORT, PREVIEW_PORT } from './addresses';
import { startPreviewServer } from '../../dev/previewServer';

startPreviewServer(PREVIEW_PORT, API_PORT).then(() => console.log('Preview ready'));
