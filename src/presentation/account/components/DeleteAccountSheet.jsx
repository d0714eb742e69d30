import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import Notice from '../../../components/feedback/Notice';
import Sheet from '../../../components/modals/Sheet';
import IconText from '../../../components/text/IconText';
import { deleteAccount } from '../../../lib/account';
import { passwordRule } from '../../../lib/authRules';
import { useAction } from '../../../lib/core/useAction';
import { useSchemaForm } from '../../../lib/core/useSchemaForm';
import PasswordField from '../../shared/account/PasswordField';
import PasswordTryButton from '../../shared/account/PasswordTryButton';
import { lossesOf } from './lossesOf';

const schema = object({ password: passwordRule() });

const DeleteAccountSheet = ({ preview, onClose }) => {
  const { t } = useTranslation();
  const losses = lossesOf(preview);
  const form = useSchemaForm(schema, { password: '' });
  const remove = useAction(deleteAccount, {
    key: 'delete-account',
    label: t('account.deletion.title'),
  });

  return (
    <Sheet
      title={t('account.deletion.confirm.title')}
      subtitle={t('account.deletion.confirm.text')}
      onClose={onClose}
      footer={
        <PasswordTryButton
          action={remove}
          variant="destructive"
          label={t('account.deletion.confirm.action')}
          onPress={form.handleSubmit(remove.run)}
        />
      }
    >
      {losses.length > 0 && (
        <Notice tone="warning" title={t('account.deletion.confirm.losses')}>
          {losses.map(({ kind, count, icon }) => (
            <IconText key={kind} icon={icon} color="text">
              {t(`account.deletion.${kind}.label`, { count })}
            </IconText>
          ))}
        </Notice>
      )}
      <PasswordField
        form={form}
        hint={t('account.deletion.confirm.password')}
        enterKeyHint="done"
      />
    </Sheet>
  );
};

export default DeleteAccountSheet;
