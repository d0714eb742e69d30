import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import Sheet from '../../../components/modals/Sheet';
import { useClosingAction } from '../../../components/modals/useClosingAction';
import { startPasswordChange } from '../../../lib/account';
import { newPasswordRule, passwordRule } from '../../../lib/authRules';
import { useSchemaForm } from '../../../lib/core/useSchemaForm';
import { message } from '../../../utils/rules';
import NewPasswordField from '../../shared/account/NewPasswordField';
import PasswordField from '../../shared/account/PasswordField';
import PasswordTryButton from '../../shared/account/PasswordTryButton';
import { leadsTo } from '../../shared/account/leadsTo';

const schema = object({
  current: passwordRule(),
  password: newPasswordRule().test(
    'different',
    message('account.password.same'),
    (password, { parent }) => !password || password !== parent.current,
  ),
});

const PasswordSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { current: '', password: '' });
  const [changePassword] = useState(startPasswordChange);
  const change = useClosingAction(changePassword, {
    key: 'password',
    label: t('account.password.title'),
    done: t('account.password.changed'),
    onClose,
  });
  const submit = form.handleSubmit(change.run);

  return (
    <Sheet
      title={t('account.password.title')}
      subtitle={t('account.password.subtitle')}
      onClose={onClose}
      footer={<PasswordTryButton action={change} label={t('common.save')} onPress={submit} />}
    >
      <PasswordField
        form={form}
        name="current"
        label={t('account.password.current')}
        {...leadsTo(form, 'password')}
      />
      <NewPasswordField form={form} label={t('auth.password.new')} onSubmitEditing={submit} />
    </Sheet>
  );
};

export default PasswordSheet;
