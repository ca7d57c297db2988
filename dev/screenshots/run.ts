/** Usage: npm run screenshots -- [scene id prefix ...] [--playwright-option=value ...] */

import { spawnSync } from 'node:child_process';

const commandArguments = process.argv.slice(2);
const options = commandArguments.filter(argument => argument.startsWith('-'));
const prefixes = commandArguments.filter(argument => !argument.startsWith('-'));

// Playwright matches the pattern against "<file name> <test title>", and a title is a scene id.
const titlePattern = `\\.ts (${prefixes.join('|')})`;

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    '--config',
    __dirname,
    '--grep',
    titlePattern,
    ...options,
  ],
  { stdio: 'inherit' },
);
process.exitCode = status ?? 1;
