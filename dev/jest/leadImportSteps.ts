import { act } from '@testing-library/react-native';

import { FakeBackend, type Route } from './FakeBackend';
import { buildImportPreview, buildImportResult } from './factories/leadImports';
import { buildProfile } from './factories/users';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';
import type { ImportOptions } from '../../src/services/generated/api';

export const PREVIEW_ROUTE = 'POST /lead-imports/preview';
export const IMPORT_ROUTE = 'POST /lead-imports';
export const TELECALLER = buildProfile();

export function renderMore(preview = buildImportPreview()) {
  const profile = buildProfile({ name: 'Vikram Sethi', role: 'manager' });
  profile.permissions.canImportLeads = true;
  const backend = new FakeBackend()
    .setResponse('GET /users', [TELECALLER, buildProfile({ name: 'Former Colleague', active: false })])
    .setResponse(PREVIEW_ROUTE, preview)
    .setResponse(IMPORT_ROUTE, buildImportResult());
  return renderApp({ path: 'more', profile, backend });
}

export async function openImport(preview = buildImportPreview()) {
  const testContext = await renderMore(preview);
  await pressButton(/Import leads/);
  return testContext;
}

/** The response changes the navigator's back handling, so it must be rendered inside `act`. */
export async function pressUploadButton(name: string): Promise<void> {
  await pressButton(name);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

export function getLastOptions(backend: FakeBackend, route: Route): ImportOptions {
  const form = backend.getRequests(route).at(-1)?.body as FormData;
  return JSON.parse(String(form.getAll('options')[0]));
}
