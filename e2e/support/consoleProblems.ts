import type { BrowserContext } from '@playwright/test';

// Chromium logs every failed request, also one that the app expects and handles.
const FAILED_REQUEST_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Appends each uncaught error, console warning and console error of `context` to `consoleProblems`. */
export function recordConsoleProblems(context: BrowserContext, consoleProblems: string[]): void {
  context.on('weberror', webError => consoleProblems.push(String(webError.error())));
  context.on('console', message => {
    if (['warning', 'error'].includes(message.type()) && !FAILED_REQUEST_PATTERN.test(message.text())) {
      consoleProblems.push(message.text());
    }
  });
}
