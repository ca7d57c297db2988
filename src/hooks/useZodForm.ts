import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { subscribeToLanguageChange } from '../i18n';
import { translateIssue } from '../utils/validation';

export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const form = useForm({ resolver: zodResolver(schema, { error: translateIssue }), defaultValues });
  const { trigger } = form;
  const { isSubmitted } = form.formState;
  // Error messages are translated during validation, so a language change must validate again.
  useEffect(
    () => (isSubmitted ? subscribeToLanguageChange(() => trigger()) : undefined),
    [isSubmitted, trigger],
  );
  return form;
}
