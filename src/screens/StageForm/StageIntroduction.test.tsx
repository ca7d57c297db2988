import { screen } from '@testing-library/react-native';

import { buildStageDefinition } from '../../../dev/jest/factories/stages';
import { openStageForm } from '../../../dev/jest/openScreens';

test.each([
  [0, 'No price was agreed, and nothing has been paid'],
  [50_000, 'No price was agreed, and ₹500 has been paid'],
])('Close warns when no price was agreed and paidPaise=%i', async (paidPaise, expectedWarning) => {
  await openStageForm(buildStageDefinition('closed'), {
    balance: { paidPaise, duePaise: null, isUnpaid: true },
  });

  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});
