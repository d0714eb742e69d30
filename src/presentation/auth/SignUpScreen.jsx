import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';

import ActionButton from '../../components/buttons/ActionButton';
import LegalLinks from '../../components/text/LegalLinks';
import Text from '../../components/text/Text';
import { MAX_LENGTH } from '../../constants/limits';
import { signUp, useLegalLinks } from '../../lib/auth';
import { loginRule, newPasswordRule } from '../../lib/authRules';
import { useAction } from '../../lib/core/useAction';
import { useSchemaForm } from '../../lib/core/useSchemaForm';
import { requiredText } from '../../utils/rules';
import NameField from '../shared/account/NameField';
import NewPasswordField from '../shared/account/NewPasswordField';
import { leadsTo } from '../shared/account/leadsTo';
import AuthFrame from './components/AuthFrame';
import EmailField from './components/EmailField';
import StepTitle from './components/StepTitle';

const schema = object({
  name: requiredText(MAX_LENGTH.name),
  email: loginRule(),
  password: newPasswordRule(),
});

const SignUpScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const links = useLegalLinks();
  const form = useSchemaForm(schema, { name: '', email: route.params?.email ?? '', password: '' });
  const create = useAction(signUp, {
    refresh: false,
    onSuccess: (_result, { email, name }) => navigation.navigate('VerifyEmail', { email, name }),
  });
  const submit = form.handleSubmit(create.run);

  return (
    <AuthFrame roof={<StepTitle title={t('auth.signUp.title')} />}>
      <NameField form={form} {...leadsTo(form, 'email')} />
      <EmailField form={form} {...leadsTo(form, 'password')} />
      <NewPasswordField form={form} onSubmitEditing={submit} />
      <ActionButton action={create} label={t('auth.signUp.action')} onPress={submit} />
      <View>
        {Boolean(links?.terms_url) && (
          <Text variant="caption" color="hint" align="center">
            {t('auth.signUp.consent')}
          </Text>
        )}
        <LegalLinks centre={links} />
      </View>
    </AuthFrame>
  );
};

export default SignUpScreen;
