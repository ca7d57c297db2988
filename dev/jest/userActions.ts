import { screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** Replaces the text of the field. */
export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** `wallClock` has no offset, as in "2026-06-16T11:30". */
export async function pickDate(label: string, wallClock: string): Promise<void> {
  await pressButton(new RegExp(`^${label}:`));
  await fillField('Date picker', wallClock);
  await pressButton('Done');
}
