import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { i18n } from '../i18n';

/** Returns zod options whose message is translated at validation, not when the schema is defined. */
export function withMessage(messageKey: ParseKeys): { error: () => string } {
  return { error: () => i18n.t(messageKey) };
}

/** Rejects blank text with `messageKey`, then applies the limits of the server's generated `apiSchema`. */
export function requireText<Output>(apiSchema: z.ZodType<Output, string>, messageKey: ParseKeys) {
  return z.string().trim().min(1, withMessage(messageKey)).pipe(apiSchema);
}

/** Returns the default message of an `issue` whose schema defines none. */
export function translateIssue(issue: z.core.$ZodRawIssue): string {
  return issue.code === 'too_big' && issue.origin === 'string'
    ? i18n.t('common.validation.tooLong', { maximum: issue.maximum })
    : i18n.t('common.validation.invalid');
}

/** Checks the digit count only. The server parses the number, and can still reject it with `invalid_phone`. */
export const phoneSchema = z
  .string()
  .trim()
  .refine(text => /^\p{Nd}{10,15}$/u.test(text.replace(/[^\p{Nd}\p{L}]/gu, '')), {
    ...withMessage('errors.invalid_phone'),
    abort: true,
  });

/** Returns false for punctuation alone, such as "-", which the server treats as an empty value. */
export function hasLetterOrDigit(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}
