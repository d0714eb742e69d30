import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import Notice from '../../../components/feedback/Notice';
import Stack from '../../../components/layout/Stack';

const WAYS_OUT = {
  deletion_unpaid_invoices: { icon: 'receipt-outline', tab: 'Invoices' },
  deletion_refund_owed: { icon: 'cash-outline', tab: 'Messages' },
  deletion_contract_term: { icon: 'business-outline', route: 'Domiciliations' },
  deletion_period_begun: { icon: 'business-outline', tab: 'Invoices' },
  last_staff: { icon: 'people-outline', route: 'StaffClients' },
};

const DeletionBlockers = ({ blockers }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = ({ tab, route }) =>
    tab ? navigation.popTo('Tabs', { screen: tab }) : navigation.navigate(route);

  return (
    blockers.length > 0 && (
      <Stack gap="sm">
        <Notice tone="danger" title={t('account.deletion.blocked')} />
        <Menu>
          {blockers.map(({ code, message, details }) => (
            <MenuRow
              key={code}
              icon="alert-circle-outline"
              tone="danger"
              label={t(`errors.${code}`, { ...details, defaultValue: message })}
              {...(WAYS_OUT[code] && {
                icon: WAYS_OUT[code].icon,
                detail: t(`account.deletion.waysOut.${code}`),
                onPress: () => open(WAYS_OUT[code]),
              })}
            />
          ))}
        </Menu>
      </Stack>
    )
  );
};

export default DeletionBlockers;
