import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import ConfirmDialog from '../../../../components/modals/ConfirmDialog';
import { setStaff } from '../../../../lib/staffClients';

const CHANGES = {
  grant: { icon: 'shield-checkmark-outline', tone: 'primary' },
  remove: { icon: 'shield-outline', tone: 'danger' },
};

const StaffAccess = ({ client }) => {
  const { t } = useTranslation();
  const offered = client.is_staff ? 'remove' : 'grant';
  // Kept apart from `offered`, which a refresh may flip while the question is open.
  const [asked, setAsked] = useState(null);

  return (
    <>
      <Menu title={t('common.roles.staff')}>
        <MenuRow
          {...CHANGES[offered]}
          label={t(`staffClients.access.${offered}.title`)}
          onPress={() => setAsked(offered)}
        />
      </Menu>
      {asked && (
        <ConfirmDialog
          {...CHANGES[asked]}
          title={t(`staffClients.access.${asked}.title`)}
          text={t(`staffClients.access.${asked}.text`, {
            name: client.full_name,
            email: client.email,
          })}
          confirmLabel={t(`staffClients.access.${asked}.confirm`)}
          perform={() => setStaff(client.id, asked === 'grant')}
          done={t(`staffClients.access.${asked}.done`)}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
};

export default StaffAccess;
