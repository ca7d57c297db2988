import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { i18n } from '../i18n';
import { toAsciiDigits } from './numbers';

/** zod options whose message is translated when validation runs, not when the schema is defined. */
export function withMessage(messageKey: ParseKeys): { error: () => string } {
  return { error: () => i18n.t(messageKey) };
}

/** Refuses blank text with `messageKey`, then applies the limits of the server's generated `apiSchema`. */
export function requireText<Output>(apiSchema: z.ZodType<Output, string>, messageKey: ParseKeys) {
  return z.string().trim().min(1, withMessage(messageKey)).pipe(apiSchema);
}

/** The default message of an `issue` whose schema defines none. */
export function translateIssue(issue: z.core.$ZodRawIssue): string {
  return issue.code === 'too_big' && issue.origin === 'string'
    ? i18n.t('common.validation.tooLong', { maximum: issue.maximum })
    : i18n.t('common.validation.invalid');
}

/** Counts digits only. The server parses the number, and can still refuse it with `invalid_phone`. */
export const phoneSchema = z
  .string()
  .trim()
  .refine(
    text => /^\d{10,15}$/.test(toAsciiDigits(text).replace(/\D/g, '')),
    withMessage('errors.invalid_phone'),
  );

/** The server treats an identifier of punctuation alone, such as "-", as an empty value. */
export function hasLetterOrDigit(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}
