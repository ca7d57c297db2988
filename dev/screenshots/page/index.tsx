/** Replaces the preview's entry point, so that one page can launch the app once per scene. */

import { createRoot } from 'react-dom/client';

import { setFontScale } from './fontScale';
import { waitUntilIdle } from './idle';
import { launchApp, setResponse, stopApp } from './launchApp';
import { scrollTo } from './scrolling';
import { CameraDialog, FilesDialog } from '../../preview/shell/DeviceApps';

window.harness = { launchApp, stopApp, setResponse, setFontScale, scrollTo, waitUntilIdle };

createRoot(document.documentElement.appendChild(document.createElement('div'))).render(
  <>
    <CameraDialog sampleFileNames={[]} />
    <FilesDialog sampleFileNames={[]} />
  </>,
);
