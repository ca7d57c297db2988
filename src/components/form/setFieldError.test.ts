import { setFieldError } from './setFieldError';

function listMessages(error, formFields?) {
  const setError = jest.fn();
  setFieldError(setError, { message: '', httpStatus: 422, ...error }, formFields);
  return setError.mock.calls.map(([fieldName, { message }]) => [fieldName, message]);
}

test('marks each rejected field with its cause', () => {
  const error = {
    code: 'validation_failed',
    invalidFields: ['notes', 'make'],
    fieldCauses: { notes: 'too_long' },
  };

  expect(listMessages(error)).toEqual([
    ['notes', 'This is too long. Shorten it.'],
    ['make', 'Check this value'],
  ]);
});

test('marks the field that an error code is about', () => {
  expect(listMessages({ code: 'phone_in_use' })).toEqual([
    ['phone', 'Another customer has this phone number.'],
  ]);
});

test('uses the form’s name of a request field', () => {
  expect(listMessages({ code: 'date_in_future' }, { date: 'paidOn' })).toEqual([
    ['paidOn', 'Choose today or an earlier day.'],
  ]);
});

test('marks no field for an error of the whole request', () => {
  expect(listMessages({ code: 'forbidden' })).toEqual([]);
});
