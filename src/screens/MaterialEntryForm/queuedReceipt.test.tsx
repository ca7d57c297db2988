import { waitFor } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import { buildMaterialsUser } from '../../../dev/jest/factories/materials';
import { buildStageDefinition } from '../../../dev/jest/factories/stages';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { renderOfflineApp } from '../../../dev/jest/renderOfflineApp';
import { fillField, pressButton } from '../../../dev/jest/userActions';
import { i18n } from '../../i18n';

test('sends weights entered offline after the queued move that receives their vehicle', async () => {
  const vehicle = buildVehicle({ stage: 'collected', allowedStages: ['received_at_yard'] });
  const { backend, setOnline } = await renderOfflineApp(
    { vehicles: [vehicle] },
    {
      profile: buildMaterialsUser(),
      path: `vehicles/${vehicle.id}`,
      stages: [buildStageDefinition('received_at_yard')],
    },
  );
  const moveRoute = `POST /vehicles/${vehicle.id}/stage`;
  backend.setResponse(moveRoute, vehicle).setResponse('POST /materials/entries', { id: generateUuid() });
  await pressButton('Advance stage');
  await pressButton(i18n.t('stages.actions.received_at_yard'));

  await pressButton(new RegExp(`^${i18n.t('materials.entries.ofVehicle')}`));
  await pressButton(i18n.t('materials.form.titles.recovery'));
  await fillField('Steel and iron', '500');
  await pressButton('Save entry');
  await setOnline(true);

  await waitFor(() =>
    expect(backend.getBodies('POST /materials/entries')).toMatchObject([{ vehicleId: vehicle.id }]),
  );
  expect(backend.getRequests(moveRoute)).toHaveLength(1);
});
