import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildComplianceProfile, buildExportedFile } from '../../../dev/jest/factories/records';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openVehicle } from '../../../dev/jest/openScreens';
import { renderApp } from '../../../dev/jest/renderApp';
import { pressButton } from '../../../dev/jest/userActions';

const vehicle = buildVehicle();
const EXPORT_ROUTE = `POST /vehicles/${vehicle.id}/audit-file` as const;

function openAsCompliance(backend: FakeBackend) {
  backend.setResponse(`GET /vehicles/${vehicle.id}`, vehicle);
  return renderApp({ path: `vehicles/${vehicle.id}`, profile: buildComplianceProfile(), backend });
}

async function shareAuditFile() {
  await pressButton('More actions');
  await pressButton(/Share audit file/);
}

test('passes the audit file to the share sheet', async () => {
  const { platform } = await openAsCompliance(
    new FakeBackend().setResponse(EXPORT_ROUTE, buildExportedFile()),
  );

  await shareAuditFile();

  expect(platform.shareSheet.shareFile).toHaveBeenCalledWith(buildExportedFile());
});

test('sends no second request while the file is being prepared', async () => {
  const { backend } = await openAsCompliance(
    new FakeBackend().setHandler(EXPORT_ROUTE, () => new Promise(() => {})),
  );

  await shareAuditFile();
  await shareAuditFile();

  expect(backend.getRequests(EXPORT_ROUTE)).toHaveLength(1);
});

test('hides the audit file from a user without the permission', async () => {
  await openVehicle();

  await pressButton('More actions');

  expect(screen.queryByText('Share audit file')).not.toBeOnTheScreen();
});
