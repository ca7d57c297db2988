import { spawn, spawnSync } from 'node:child_process';
import path from 'node:path';

import { startPreviewServer } from './previewServer';

const SERVER_DIRECTORY = path.join(__dirname, '../server');
const { API_HOST = '127.0.0.1', API_PORT = '8000', PREVIEW_PORT = '8080' } = process.env;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function checkServerPackages(): void {
  const { error, status } = spawnSync('poetry', ['run', 'python', '-c', 'import alembic, fastapi, uvicorn'], {
    cwd: SERVER_DIRECTORY,
  });
  if (error) {
    exitWithMessage('Poetry is not installed. Run `pipx install poetry`, then `poetry -C server install`.');
  }
  if (status !== 0) {
    exitWithMessage("The server's packages are not installed. Run `poetry -C server install`.");
  }
}

function prepareDatabase(): void {
  const { status } = spawnSync('poetry', ['run', 'python', '-m', 'dev.prepare'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

/** The API and this process stop together, whichever is stopped first. */
function startApi(): void {
  const uvicornArguments = `--factory dev.main:create_dev_app --host ${API_HOST} --port ${API_PORT} --reload --reload-dir scrapline --log-level warning`;
  const api = spawn('poetry', ['run', 'uvicorn', ...uvicornArguments.split(' ')], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  api.on('exit', exitCode => process.exit(exitCode ?? 0));
  for (const event of ['SIGINT', 'SIGTERM', 'exit']) {
    process.on(event, () => api.kill());
  }
}

async function main(): Promise<void> {
  checkServerPackages();
  prepareDatabase();
  startApi();
  console.log('Building the preview (about a minute the first time)...');
  const previewUrl = await startPreviewServer(Number(PREVIEW_PORT), Number(API_PORT));
  console.log(`
  App preview  ${previewUrl}
  API          http://${API_HOST}:${API_PORT}
  Test logins  dev/accounts.json

Press Ctrl-C to stop.`);
}

main().catch((error: Error) => exitWithMessage(error.message));
