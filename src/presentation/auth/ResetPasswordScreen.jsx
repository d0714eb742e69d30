import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import ActionButton from '../../components/buttons/ActionButton';
import { showSuccess } from '../../components/feedback/toast';
import { resetPassword, sendResetCode } from '../../lib/auth';
import { codeRule, newPasswordRule } from '../../lib/authRules';
import { useAction } from '../../lib/core/useAction';
import { useSchemaForm } from '../../lib/core/useSchemaForm';
import NewPasswordField from '../shared/account/NewPasswordField';
import { leadsTo } from '../shared/account/leadsTo';
import CodeStep from './components/CodeStep';

const schema = object({ code: codeRule(), password: newPasswordRule() });

const ResetPasswordScreen = ({ route }) => {
  const { t } = useTranslation();
  const email = route.params?.email;
  const form = useSchemaForm(schema, { code: '', password: '' });
  // Success replaces this screen with the app, which would drop an `onSuccess`.
  const reset = useAction(
    async (values) => {
      await resetPassword({ email, ...values });
      showSuccess(t('account.password.changed'));
    },
    { refresh: false },
  );
  const submit = form.handleSubmit(reset.run);

  return (
    <CodeStep
      title={t('auth.reset.title')}
      email={email}
      resend={sendResetCode}
      form={form}
      {...leadsTo(form, 'password')}
    >
      <NewPasswordField form={form} label={t('auth.password.new')} onSubmitEditing={submit} />
      <ActionButton action={reset} label={t('auth.reset.action')} onPress={submit} />
    </CodeStep>
  );
};

export default ResetPasswordScreen;
