import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import { currentUserId } from '../../../../lib/core/session';
import { formatPhone } from '../../../../utils/identifiers';
import ClientSheet from '../../../shared/clients/ClientSheet';
import { call, reach } from '../../../shared/clients/reach';

const ContactMenu = ({ client }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isEditing, setEditing] = useState(false);
  const { phone, email } = client;

  return (
    <>
      <Menu title={t('staffClients.client.contact')}>
        {Boolean(phone) && (
          <MenuRow
            icon="call"
            tone="success"
            label={t('staffClients.client.call')}
            detail={formatPhone(phone)}
            onPress={() => call(phone)}
          />
        )}
        {Boolean(email) && (
          <MenuRow
            icon="mail"
            label={t('staffClients.client.write')}
            detail={email}
            onPress={() => reach(`mailto:${email.replace(/^[^@]+/, encodeURIComponent)}`, email)}
          />
        )}
        {Boolean(email) && client.id !== currentUserId() && (
          <MenuRow
            icon="chatbubbles"
            tone="accent"
            label={t('staffClients.client.converse')}
            onPress={() => navigation.navigate('StaffNewThread', { userId: client.id })}
          />
        )}
        <MenuRow
          icon="create-outline"
          tone="neutral"
          label={t('staffClients.record.edit')}
          onPress={() => setEditing(true)}
        />
      </Menu>
      {isEditing && <ClientSheet client={client} onClose={() => setEditing(false)} />}
    </>
  );
};

export default ContactMenu;
