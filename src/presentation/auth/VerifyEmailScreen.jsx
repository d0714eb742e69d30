import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import ActionButton from '../../components/buttons/ActionButton';
import { sendVerificationCode, verifyEmail } from '../../lib/auth';
import { codeRule } from '../../lib/authRules';
import { useAction } from '../../lib/core/useAction';
import { useSchemaForm } from '../../lib/core/useSchemaForm';
import CodeStep from './components/CodeStep';

const schema = object({ code: codeRule() });

const VerifyEmailScreen = ({ route }) => {
  const { t } = useTranslation();
  const email = route.params?.email;
  const form = useSchemaForm(schema, { code: '' });
  const verify = useAction(({ code }) => verifyEmail({ email, code }), { refresh: false });
  const submit = form.handleSubmit(verify.run);

  return (
    <CodeStep
      title={t('auth.verify.title')}
      email={email}
      resend={sendVerificationCode}
      form={form}
      onSubmitEditing={submit}
    >
      <ActionButton action={verify} label={t('auth.verify.action')} onPress={submit} />
    </CodeStep>
  );
};

export default VerifyEmailScreen;
