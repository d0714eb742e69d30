import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import { useViewer } from '../../../lib/home';
import BillingSheet from '../../shared/account/BillingSheet';

/** An invoice copies the billing details for good, so they are offered before there is one. */
const BillingOffer = () => {
  const { t } = useTranslation();
  const profile = useViewer().data?.profile;
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      {profile && !profile.billing_address && (
        <Menu>
          <MenuRow
            icon="business"
            label={t('popup.form.billing')}
            detail={t('popup.form.billingHint')}
            onPress={() => setEditing(true)}
          />
        </Menu>
      )}
      {isEditing && <BillingSheet profile={profile} onClose={() => setEditing(false)} />}
    </>
  );
};

export default BillingOffer;
