import { useState } from 'react';
import { z } from 'zod';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useZodForm } from '../../hooks/useZodForm';
import { usePlatform } from '../../platform/PlatformContext';
import { signIn } from '../../redux/authThunks';
import { useAppDispatch } from '../../redux/hooks';
import { zCredentials } from '../../services/generated/zod.gen';
import { reportError } from '../../services/reportError';
import { loginEmailSchema } from '../../utils/accountSchemas';
import { withMessage } from '../../utils/validation';

const signInSchema = z.object({
  email: loginEmailSchema,
  password: z
    .string()
    .min(1, withMessage('account.signIn.passwordRequired'))
    .pipe(zCredentials.shape.password),
});

export function useSignInForm() {
  const dispatch = useAppDispatch();
  const { crashReporter } = usePlatform();
  const getErrorMessage = useErrorMessage();
  const form = useZodForm(signInSchema, { email: '', password: '' });
  // Store the error, not its text, because the language can change on this screen.
  const [signInError, setSignInError] = useState<unknown>(null);

  function submitForm(): Promise<void> {
    setSignInError(null);
    return form.handleSubmit(credentials =>
      dispatch(signIn(credentials)).catch(error => {
        reportError(crashReporter, 'signIn', error);
        setSignInError(error);
      }),
    )();
  }

  return { form, submitForm, errorMessage: signInError ? getErrorMessage(signInError) : null };
}
