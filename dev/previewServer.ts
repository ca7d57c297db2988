import axios from 'axios';
import express from 'express';
import { loadConfig, runServer } from 'metro';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { PreviewConfig } from './preview/previewConfig';

const PREVIEW_BUNDLE_PATH = '/dev/preview/index.bundle?platform=web';
const SAMPLES_DIRECTORY = path.join(__dirname, 'samples');
const PUBLIC_DIRECTORY = path.join(__dirname, 'preview/public');
const FONTS_DIRECTORY = path.join(__dirname, '../node_modules/@react-native-vector-icons/ionicons/fonts');

function createStaticApp(apiPort: number): express.Express {
  return (
    express()
      .get('/config.json', async (_request, response) => {
        const config: PreviewConfig = {
          apiBaseUrl: `http://127.0.0.1:${apiPort}`,
          sampleFileNames: await readdir(SAMPLES_DIRECTORY),
        };
        response.json(config);
      })
      .use('/samples', express.static(SAMPLES_DIRECTORY))
      .use('/fonts', express.static(FONTS_DIRECTORY))
      .use(express.static(PUBLIC_DIRECTORY))
      // A path without a file extension is a screen of the app.
      .get(/^[^.]*$/, (_request, response) => response.sendFile('index.html', { root: PUBLIC_DIRECTORY }))
  );
}

/** Resolves to the preview's address once the bundle at `bundlePath` has been built. */
export async function startPreviewServer(
  port: number,
  apiPort: number,
  bundlePath = PREVIEW_BUNDLE_PATH,
): Promise<string> {
  const config = await loadConfig({ config: path.join(__dirname, 'metro.config.js'), port });
  await runServer(
    { ...config, reporter: { update: () => undefined } },
    { host: '127.0.0.1', unstable_extraMiddleware: [createStaticApp(apiPort)] },
  );

  const previewUrl = `http://127.0.0.1:${port}`;
  // Node's `fetch` times out after five minutes, which a first build can exceed on a busy machine.
  const response = await axios.get<string>(`${previewUrl}${bundlePath}`, {
    proxy: false,
    responseType: 'text',
    validateStatus: null,
  });
  if (response.status !== 200) {
    throw new Error(`Building the preview bundle failed: ${JSON.parse(response.data).message}`);
  }
  return previewUrl;
}
