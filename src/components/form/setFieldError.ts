import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { i18n } from '../../i18n';
import type { ApiError } from '../../services/apiError';

/** The request field that each error code is about, if the response does not list one. */
const REQUEST_FIELDS_BY_CODE: Partial<Record<ApiError['code'], string>> = {
  amount_exceeds_balance: 'amountPaise',
  callback_in_past: 'callbackAt',
  certificate_in_use: 'certificateNo',
  date_in_future: 'date',
  department_exists: 'name',
  due_time_in_past: 'dueAt',
  email_in_use: 'email',
  invalid_code: 'code',
  invalid_phone: 'phone',
  last_admin: 'role',
  media_too_large: 'file',
  open_pickups_remain: 'pickupAgentId',
  payment_already_recorded: 'reference',
  phone_in_use: 'phone',
  price_below_paid: 'agreedPricePaise',
  reason_required: 'reason',
  registration_locked: 'registrationNumber',
  registration_required: 'registrationNumber',
  scrapping_certificate_in_use: 'scrappingCertificateNo',
  slot_in_past: 'slot',
  unknown_department: 'departmentId',
  unsupported_media: 'file',
  user_unavailable: 'userId',
  vehicle_not_at_yard: 'vehicleId',
  wrong_password: 'currentPassword',
};

function describeCause({ code, fieldCauses }: ApiError, requestField: string): string {
  const cause = fieldCauses?.[requestField];
  if (cause) {
    return i18n.t(`forms.causes.${cause}`);
  }
  return i18n.t(code === 'validation_failed' ? 'common.validation.invalid' : `errors.${code}`);
}

/**
 * Shows a server error beside each field that it is about. `formFields` maps the request fields whose name
 * differs in the form.
 */
export function setFieldError<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  error: ApiError,
  formFields: Record<string, FieldPath<NoInfer<Values>>> = {},
): void {
  const codeField = REQUEST_FIELDS_BY_CODE[error.code];
  const requestFields = error.invalidFields ?? (codeField ? [codeField] : []);
  requestFields.forEach((requestField, index) => {
    // A name that the form lacks displays nothing, and the next validation removes its error.
    const fieldName = formFields[requestField] ?? (requestField as FieldPath<Values>);
    setError(fieldName, { message: describeCause(error, requestField) }, { shouldFocus: index === 0 });
  });
}
