import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import ActionButton from '../../components/buttons/ActionButton';
import Row from '../../components/layout/Row';
import IconBadge from '../../components/pills/IconBadge';
import Text from '../../components/text/Text';
import { sendResetCode } from '../../lib/auth';
import { loginRule } from '../../lib/authRules';
import { useAction } from '../../lib/core/useAction';
import { useSchemaForm } from '../../lib/core/useSchemaForm';
import AuthFrame from './components/AuthFrame';
import EmailField from './components/EmailField';
import StepTitle from './components/StepTitle';

const schema = object({ email: loginRule() });

const ForgotPasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { email: route.params?.email ?? '' });
  const send = useAction(sendResetCode, {
    refresh: false,
    onSuccess: (_result, email) => navigation.navigate('ResetPassword', { email }),
  });
  const submit = form.handleSubmit(({ email }) => send.run(email));

  return (
    <AuthFrame roof={<StepTitle title={t('auth.forgot.title')} />}>
      <Row>
        <IconBadge icon="key-outline" size="lg" />
        <Text color="secondary" fill>
          {t('auth.forgot.text')}
        </Text>
      </Row>
      <EmailField form={form} enterKeyHint="send" onSubmitEditing={submit} />
      <ActionButton action={send} label={t('auth.forgot.action')} onPress={submit} />
    </AuthFrame>
  );
};

export default ForgotPasswordScreen;
