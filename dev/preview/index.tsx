import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';

import { createPreviewPlatform } from './fakes/createPreviewPlatform';
import { createOfflineAwareSocket, offlineAwareAdapter } from './fakes/system';
import type { PreviewConfig } from './previewConfig';
import { Controls } from './shell/Controls';
import { CameraDialog, ExternalAppDialog, FilesDialog } from './shell/DeviceApps';
import { PushBanners } from './shell/PushBanners';
import { createApp } from '../../src/App';

async function main(): Promise<void> {
  const { apiBaseUrl, sampleFileNames }: PreviewConfig = await (await fetch('/config.json')).json();
  const App = createApp({
    platform: await createPreviewPlatform(),
    apiBaseUrl,
    httpAdapter: offlineAwareAdapter,
    createWebSocket: createOfflineAwareSocket,
  });

  createRoot(document.getElementById('app')!).render(<App />);

  // The body is the phone's frame, so the shell is mounted beside it.
  createRoot(document.documentElement.appendChild(document.createElement('div'))).render(
    <>
      <Controls apiBaseUrl={apiBaseUrl} />
      <CameraDialog sampleFileNames={sampleFileNames} />
      <FilesDialog sampleFileNames={sampleFileNames} />
      <ExternalAppDialog />
      {createPortal(<PushBanners />, document.body)}
    </>,
  );
}

main();
