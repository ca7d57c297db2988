import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { i18n } from '../../i18n';
import type { ApiError } from '../../services/apiError';

/** Shows a server error beside the field that `fieldsByCode` names for its code, if there is one. */
export function setFieldError<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  { code }: ApiError,
  fieldsByCode: Partial<Record<ApiError['code'], FieldPath<NoInfer<Values>>>>,
): void {
  const fieldName = fieldsByCode[code];
  if (fieldName) {
    setError(fieldName, { message: i18n.t(`errors.${code}`) }, { shouldFocus: true });
  }
}
