import { translateTextCodes } from './translateTextCodes';

test.each([
  ['[erased_customer]', 'Erased customer'],
  ['[website_inquiry] Asha Verma\nCall after 5', 'Website inquiry from Asha Verma\nCall after 5'],
  ['Urgent\n[imported_year] 08\n[imported_source] JustDial', 'Urgent\nYear: 08\nSource: JustDial'],
  ['[follow_up_task] $& {{value}}', 'Follow up with $& {{value}}'],
])('translates %j', (text, expectedText) => {
  expect(translateTextCodes(text)).toBe(expectedText);
});

test.each(['[urgent] Call back', 'See [erased_text] above', ''])('keeps the user text %j', text => {
  expect(translateTextCodes(text)).toBe(text);
});
