import { act, screen } from '@testing-library/react-native';

import { roundMinimum } from './DateSheet';
import { openLead } from '../../../dev/jest/openScreens';
import { fillField, pressButton, selectOption } from '../../../dev/jest/userActions';
import { i18n } from '../../i18n';

async function openCallbackPicker() {
  await openLead();
  await pressButton('Log interaction');
  await selectOption(i18n.t('interactions.outcomes.callback'));
  await pressButton(new RegExp(`^${i18n.t('interactions.callbackTime')}`));
  return screen.getByLabelText('Date picker');
}

function dragTopSheet(distance) {
  const { props } = screen.getAllByTestId('sheet-drag-area').at(-1);
  return act(async () => {
    props.onResponderGrant({ nativeEvent: { pageY: 300 } });
    props.onResponderRelease({ nativeEvent: { pageY: 300 + distance } });
  });
}

test('commits the date that arrives after Done was pressed', async () => {
  const picker = await openCallbackPicker();
  await act(async () => picker.props.onBusyChange(true));
  await pressButton('Done');

  await fillField('Date picker', '2026-06-16T11:30');
  await act(async () => picker.props.onBusyChange(false));

  expect(screen.getByRole('button', { name: /Tomorrow, 11:30 am/ })).toBeOnTheScreen();
});

test.each([
  ['date', '2026-06-15T00:00:00'],
  ['datetime', '2026-06-15T10:21:00'],
])('rounds the minimum of mode=%s to a value that the wheels can show', (mode, expectedMinimum) => {
  expect(roundMinimum(new Date('2026-06-15T10:20:30'), mode)).toEqual(new Date(expectedMinimum));
});

test.each([
  [100, 0],
  [20, 1],
])('leaves, after a drag of the handle by %i points, %i picker open', async (distance, expectedCount) => {
  await openCallbackPicker();

  await dragTopSheet(distance);

  expect(screen.queryAllByLabelText('Date picker')).toHaveLength(expectedCount);
});
