import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LanguageButtons } from './LanguageButtons';
import { UnsentWorkNotice } from './UnsentWorkNotice';
import { useStyles } from './styles';
import { useSignInForm } from './useSignInForm';
import { Brand } from '../../components/Brand';
import { EmailField } from '../../components/accounts/AccountFields';
import { PasswordField } from '../../components/form/PasswordField';
import { Button } from '../../components/ui/Button';
import { FieldScrollView } from '../../components/ui/FieldScrollView';
import { GradientFill } from '../../components/ui/GradientFill';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { selectWasSessionRevoked } from '../../redux/authSlice';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../theme';
import type { StackScreenProps } from '../../types/navigation';

/** From the bottom of the email field to below the submit button. */
const SUBMIT_BUTTON_DISTANCE = 220;
/** In a shorter window, the full-size brand would push the submit button out of view. */
const MIN_TALL_WINDOW_HEIGHT = 740;

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortWindow = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  const wasSessionRevoked = useAppSelector(selectWasSessionRevoked);
  const { form, submitForm, errorMessage } = useSignInForm();
  const { isSubmitted, isSubmitting } = form.formState;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <GradientFill />
      <FieldScrollView
        bounces={false}
        marginBelowField={SUBMIT_BUTTON_DISTANCE}
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.content}
      >
        <Brand compact={isShortWindow} />
        <LanguageButtons />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Text role="heading" variant="title">
            {t('account.signIn.title')}
          </Text>
          {wasSessionRevoked && !isSubmitted && (
            <Notice
              isAnnounced
              tone="info"
              icon="information-circle"
              title={t('account.signIn.sessionEnded')}
            />
          )}
          <UnsentWorkNotice />
          <EmailField
            control={form.control}
            name="email"
            autoComplete="email"
            onNext={() => form.setFocus('password')}
          />
          <PasswordField
            control={form.control}
            name="password"
            label={t('account.signIn.password')}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={() => submitForm()}
          />
          <Touchable
            style={styles.forgotLink}
            onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
          >
            <Text variant="smallStrong" color="primary">
              {t('account.signIn.forgotPassword')}
            </Text>
          </Touchable>
          {errorMessage ? (
            <Notice isAnnounced tone="danger" icon="alert-circle" title={errorMessage} />
          ) : null}
          <Button label={t('account.signIn.title')} isBusy={isSubmitting} onPress={submitForm} />
          <Touchable
            style={styles.inviteLink}
            onPress={() => navigation.navigate('RedeemCode', { purpose: 'invitation' })}
          >
            <Text variant="small" color="neutral">
              {t('account.signIn.newHere')}{' '}
              <Text variant="smallStrong" color="primary">
                {t('account.signIn.enterInviteCode')}
              </Text>
            </Text>
          </Touchable>
        </View>
      </FieldScrollView>
    </KeyboardAvoidingView>
  );
}
