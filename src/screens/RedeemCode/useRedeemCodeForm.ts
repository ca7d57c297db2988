import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { setFieldError } from '../../components/form/setFieldError';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import { signIn } from '../../redux/authThunks';
import { useAppDispatch } from '../../redux/hooks';
import { useRedeemCodeMutation } from '../../services/accountsApi';
import { zCodeRedemption } from '../../services/generated/zod.gen';
import { newPasswordSchema } from '../../utils/accountSchemas';
import { withMessage } from '../../utils/validation';

const CODE_LENGTH = 12;

const redemptionSchema = z.object({
  code: z
    .string()
    .refine(text => text.replace(/[^a-z]/gi, '').length === CODE_LENGTH, withMessage('account.code.required'))
    .pipe(zCodeRedemption.shape.code),
  password: newPasswordSchema,
});

export function useRedeemCodeForm() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const awaitMutation = useAwaitMutation();
  const [redeemCode] = useRedeemCodeMutation();
  const form = useZodForm(redemptionSchema, { code: '', password: '' });
  const discardGuard = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async codeRedemption => {
    const result = await awaitMutation(redeemCode({ codeRedemption }));
    if (result.status === 'rejected') {
      setFieldError(form.setError, result.error);
      return;
    }
    const { email } = result.data;
    try {
      await dispatch(signIn({ email, password: codeRedemption.password }));
    } catch {
      // The code is used, so submitting this form again cannot succeed.
      showToast({ type: 'info', text: t('account.code.passwordSet', { email }) });
      discardGuard.allowLeaving();
      navigation.popToTop();
    }
  });

  return { form, discardGuard, submitForm };
}
