import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import { correctClient } from '../../../../lib/staffClients';
import { formatRegistration } from '../../../../utils/identifiers';
import BillingSheet from '../../../shared/account/BillingSheet';

const BillingMenu = ({ client }) => {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  const lines = [
    client.company_name,
    client.billing_address,
    client.siren && `${t('account.billing.siren')} ${formatRegistration(client.siren)}`,
  ].filter(Boolean);

  return (
    <>
      <Menu>
        <MenuRow
          icon="business-outline"
          tone="lagoon"
          label={t('account.billing.title')}
          detail={lines.join('\n') || t('account.billing.none')}
          onPress={() => setEditing(true)}
        />
      </Menu>
      {isEditing && (
        <BillingSheet
          profile={client}
          formKey={`client-billing:${client.id}`}
          subtitle={t('staffClients.record.billingHint', { name: client.full_name })}
          save={(details, write) => correctClient(client.id, details, write)}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
};

export default BillingMenu;
