import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/buttons/Button';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import QueryView from '../../components/lists/QueryView';
import LegalLinks from '../../components/text/LegalLinks';
import { useViewer } from '../../lib/home';
import BillingSheet from '../shared/account/BillingSheet';
import AccountMenus from './components/AccountMenus';
import CentreContacts from './components/CentreContacts';
import DetailsSheet from './components/DetailsSheet';
import LanguageSheet from './components/LanguageSheet';
import PasswordSheet from './components/PasswordSheet';
import ProfileCard from './components/ProfileCard';
import SignOutDialog from './components/SignOutDialog';

const MODALS = {
  details: DetailsSheet,
  billing: BillingSheet,
  language: LanguageSheet,
  password: PasswordSheet,
  signOut: SignOutDialog,
};

const AccountScreen = () => {
  const { t } = useTranslation();
  const viewer = useViewer();
  const [opened, setOpened] = useState(null);
  const Modal = MODALS[opened];

  return (
    <Screen
      title={t('common.tabs.Account')}
      // In the bar, so that it is there even when the profile cannot be loaded.
      action={
        <Button
          small
          variant="neutral"
          icon="log-out-outline"
          label={t('account.signOut.action')}
          onPress={() => setOpened('signOut')}
        />
      }
    >
      <QueryView query={viewer}>
        {({ profile, centre }) => (
          <ScrollBody query={viewer}>
            <ProfileCard profile={profile} />
            <AccountMenus profile={profile} onOpen={setOpened} />
            <CentreContacts centre={centre} />
            <LegalLinks centre={centre} />
          </ScrollBody>
        )}
      </QueryView>
      {Modal && <Modal profile={viewer.data?.profile} onClose={() => setOpened(null)} />}
    </Screen>
  );
};

export default AccountScreen;
