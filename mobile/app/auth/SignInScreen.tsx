import { signInEndpoint } from '@carreta/domain/api/auth';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { AuthParamList } from './authParamList';
import { Button } from '../../components/buttons/Button';
import { LinkButton } from '../../components/buttons/LinkButton';
import { Banner, OfflineBanner } from '../../components/cards/Banner';
import { EmailField, PasswordField } from '../../components/forms/TextField';
import { Divider } from '../../components/layout/Divider';
import { HeroHeader } from '../../components/layout/HeroHeader';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { Logo } from '../../components/text/Logo';
import { useServices } from '../../context/ServicesContext';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { useObservable } from '../../hooks/core/useObservable';
import { usePressHandler } from '../../hooks/core/usePressHandler';
import { useRaisedMessages } from '../../hooks/core/useRaisedMessages';
import { useZodForm } from '../../hooks/core/useZodForm';
import { useColors } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

/** Keeps the button below the focused field visible above the keyboard. */
const KEYBOARD_CLEARANCE = 150;

function SignOutNotice(): ReactNode {
  const { t } = useTranslation();
  const authState = useObservable(useServices().sessionManager.authState);
  const reason = authState.status === 'signed_out' ? authState.reason : null;
  if (reason === null || reason === 'requested') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="account-alert-outline"
      title={t(`auth.signedOut.${reason}.title`)}
      message={t(`auth.signedOut.${reason}.message`)}
    />
  );
}

function Brand(): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroHeader>
      <Column gap="xs" style={styles.brand}>
        <Logo size={80} />
        <AppText variant="display" color="onHero" style={styles.name}>
          {t('common.appName')}
        </AppText>
        <AppText color="onHero">{t('auth.tagline')}</AppText>
      </Column>
    </HeroHeader>
  );
}

export function SignInScreen({ navigation }: NativeStackScreenProps<AuthParamList, 'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // At its default height a snackbar covers the Sign in button on a small phone.
  useRaisedMessages(0);
  const { signIn } = useAuthActions();
  const { control, getValues, handleSubmit, setError } = useZodForm(signInEndpoint.input, {
    email: '',
    password: '',
  });
  const { isBusy, handlePress: submitForm } = usePressHandler(
    handleSubmit(async (values) => {
      const result = await signIn(values);
      if (!result.ok) {
        setError('password', { message: t(`auth.refusals.${result.error}`) });
      }
    }),
  );

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      style={{ backgroundColor: colors.surface }}
    >
      <Brand />
      <Column
        style={[styles.form, { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.lg }]}
      >
        <AppText variant="headline" role="heading">
          {t('auth.signIn')}
        </AppText>
        <SignOutNotice />
        <OfflineBanner />
        <EmailField
          control={control}
          name="email"
          label={t('common.fields.email')}
          icon="email-outline"
          autoComplete="email"
        />
        <PasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          icon="lock-outline"
          autoComplete="current-password"
          onSubmitEditing={submitForm}
        />
        <Row justify="flex-end" style={styles.resetLink}>
          <LinkButton
            label={t('auth.reset.link')}
            onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
          />
        </Row>
        <Button label={t('auth.signIn')} isLoading={isBusy} onPress={submitForm} />
        <Row gap="md" style={styles.separator}>
          <Column isFlexible>
            <Divider />
          </Column>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('auth.newHere')}
          </AppText>
          <Column isFlexible>
            <Divider />
          </Column>
        </Row>
        <Button
          variant="tonal"
          label={t('auth.createCompany')}
          onPress={() => navigation.navigate('CreateCompany')}
        />
        <Button
          variant="text"
          label={t('auth.join.link')}
          onPress={() => navigation.navigate('JoinCompany')}
        />
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  brand: { paddingHorizontal: spacing.sm, paddingTop: 64, paddingBottom: spacing.xxxl },
  name: { marginTop: spacing.md },
  form: {
    marginTop: -radius.sheet,
    padding: spacing.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  resetLink: { marginVertical: spacing.xs },
  separator: { marginVertical: spacing.sm },
});
