import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import Button from '../../components/buttons/Button';
import Stack from '../../components/layout/Stack';
import Text from '../../components/text/Text';
import { space } from '../../constants/theme';
import { LANGUAGES } from '../../i18n';
import { signIn } from '../../lib/auth';
import { loginRule, passwordRule } from '../../lib/authRules';
import { useSession } from '../../lib/core/session';
import { useAction } from '../../lib/core/useAction';
import { useSchemaForm } from '../../lib/core/useSchemaForm';
import { applyLanguage } from '../../lib/language';
import PasswordField from '../shared/account/PasswordField';
import PasswordTryButton from '../shared/account/PasswordTryButton';
import { leadsTo } from '../shared/account/leadsTo';
import AuthFrame from './components/AuthFrame';
import EmailField from './components/EmailField';
import SessionEnded from './components/SessionEnded';
import Welcome from './components/Welcome';

const schema = object({ email: loginRule(), password: passwordRule() });

const SignInScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const ended = useSession((session) => session.ended);
  const form = useSchemaForm(schema, {
    email: ended?.reason === 'elsewhere' ? ended.email : '',
    password: '',
  });
  const enter = useAction(signIn, {
    refresh: false,
    onSuccess: ({ unverified }, tried) => {
      if (unverified) navigation.navigate('VerifyEmail', { email: tried.email });
    },
  });
  // A refusal, and above all a lock, is about the address that was tried.
  const email = useWatch({ control: form.control, name: 'email' });
  const isAboutAnother = Boolean(enter.error) && loginRule().cast(email) !== enter.input.email;
  useEffect(() => {
    if (isAboutAnother) enter.reset();
  });
  const submit = form.handleSubmit(enter.run);
  const goTo = (route) => navigation.navigate(route, { email });
  const otherLanguage = LANGUAGES.find((language) => language !== i18n.language);

  return (
    <AuthFrame roof={<Welcome />}>
      {ended && <SessionEnded reason={ended.reason} />}
      <EmailField form={form} {...leadsTo(form, 'password')} />
      <View>
        <PasswordField form={form} onSubmitEditing={submit} />
        <Button
          variant="link"
          label={t('auth.signIn.forgot')}
          onPress={() => goTo('ForgotPassword')}
          style={styles.forgot}
        />
        <PasswordTryButton action={enter} label={t('auth.signIn.action')} onPress={submit} />
      </View>
      <Stack gap="sm" style={styles.newcomer}>
        <Text variant="caption" color="hint" align="center">
          {t('auth.signIn.newHere')}
        </Text>
        <Button variant="secondary" label={t('auth.signUp.title')} onPress={() => goTo('SignUp')} />
        <Button
          variant="link"
          icon="globe-outline"
          label={t(`account.language.names.${otherLanguage}`)}
          onPress={() => applyLanguage(otherLanguage)}
          style={styles.language}
        />
      </Stack>
    </AuthFrame>
  );
};

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginBottom: space.xs, paddingHorizontal: 0 },
  newcomer: { flexGrow: 1, justifyContent: 'flex-end' },
  language: { alignSelf: 'center' },
});

export default SignInScreen;
