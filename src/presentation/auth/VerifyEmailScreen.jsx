import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import ActionButton from '../../components/buttons/ActionButton';
import Button from '../../components/buttons/Button';
import { sendVerificationCode, typedPassword, verifyEmail } from '../../lib/auth';
import { codeRule, newPasswordRule } from '../../lib/authRules';
import { useAction } from '../../lib/core/useAction';
import { useSchemaForm } from '../../lib/core/useSchemaForm';
import NewPasswordField from '../shared/account/NewPasswordField';
import { leadsTo } from '../shared/account/leadsTo';
import CodeStep from './components/CodeStep';

const schema = object({ code: codeRule(), password: newPasswordRule() });

const VerifyEmailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { email, name } = route.params ?? {};
  const [password] = useState(() => typedPassword(email));
  const form = useSchemaForm(schema, { code: '', password });
  const verify = useAction((values) => verifyEmail({ email, name, ...values }), { refresh: false });
  const submit = form.handleSubmit(verify.run);

  return (
    <CodeStep
      title={t('auth.verify.title')}
      email={email}
      resend={sendVerificationCode}
      form={form}
      {...(password ? { onSubmitEditing: submit } : leadsTo(form, 'password'))}
    >
      {!password && (
        <NewPasswordField form={form} hint={t('auth.verify.password')} onSubmitEditing={submit} />
      )}
      <ActionButton action={verify} label={t('auth.verify.action')} onPress={submit} />
      {verify.error?.code === 'code_spent' && (
        <Button
          variant="secondary"
          label={t('auth.reset.title')}
          onPress={() => navigation.replace('ForgotPassword', { email })}
        />
      )}
    </CodeStep>
  );
};

export default VerifyEmailScreen;
