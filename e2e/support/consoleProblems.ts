import type { BrowserContext } from '@playwright/test';

/** Appends each uncaught error, console warning and console error of `context` to `consoleProblems`. */
export function recordConsoleProblems(context: BrowserContext, consoleProblems: string[]): void {
  context.on('weberror', webError => consoleProblems.push(String(webError.error())));
  context.on('console', message => {
    // A message without arguments is the browser's own report of a failed request.
    if (['warning', 'error'].includes(message.type()) && message.args().length > 0) {
      consoleProblems.push(message.text());
    }
  });
}
