import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import ConfirmDialog from '../../../../components/modals/ConfirmDialog';
import { deleteClient } from '../../../../lib/staffClients';
import InviteDialog from '../../../shared/invitations/InviteDialog';

/** For a client without a login: how they get one, and the way to delete the record. */
const RecordMenu = ({ client }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDeleting, setDeleting] = useState(false);
  const [isInviting, setInviting] = useState(false);
  const { email, full_name: name } = client;

  return (
    <>
      <Menu title={t('staffClients.record.account')}>
        <MenuRow
          icon="phone-portrait-outline"
          tone="neutral"
          label={t('staffClients.record.notInApp')}
          detail={t(`staffClients.record.${email ? 'canClaim' : 'needsEmail'}`, { email })}
        />
        {Boolean(email) && (
          <MenuRow
            icon="paper-plane-outline"
            label={t('import.invitations.one')}
            onPress={() => setInviting(true)}
          />
        )}
        <MenuRow
          icon="trash-outline"
          tone="danger"
          label={t('staffClients.record.delete.action')}
          onPress={() => setDeleting(true)}
        />
      </Menu>
      {isInviting && (
        <InviteDialog
          userId={client.id}
          title={t('import.invitations.questionOne', { name })}
          onClose={() => setInviting(false)}
        />
      )}
      {isDeleting && (
        <ConfirmDialog
          icon="trash-outline"
          title={t('staffClients.record.delete.title', { name })}
          text={t('staffClients.record.delete.text')}
          confirmLabel={t('account.deletion.confirm.action')}
          perform={() => deleteClient(client.id)}
          done={t('staffClients.record.delete.done')}
          onDone={() => navigation.goBack()}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
};

export default RecordMenu;
