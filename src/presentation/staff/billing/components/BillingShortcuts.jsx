import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import Tile from '../../../../components/cards/Tile';
import Row from '../../../../components/layout/Row';
import { shortCount } from '../../../../components/pills/CountBadge';

/** The ways from Billing to its queues, with how much waits in each. */
const BillingShortcuts = ({ counts: { overdue, refunds } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const tile = (queue, route, count, look) => (
    <Tile
      {...look}
      label={t(`invoices.shortcuts.${queue}.label`)}
      detail={t(`invoices.shortcuts.${queue}.detail`, { count, shown: shortCount(count) })}
      count={count}
      onPress={() => navigation.navigate(route)}
    />
  );

  return (
    <>
      <Row wrap align="stretch">
        {tile('overdue', 'StaffReminders', overdue, { icon: 'alarm', tone: 'warning' })}
        {tile('refunds', 'StaffRefunds', refunds, { icon: 'arrow-undo', tone: 'primary' })}
      </Row>
      <Menu>
        <MenuRow
          icon="download"
          tone="success"
          label={t('accounting.export.title')}
          onPress={() => navigation.navigate('StaffExport')}
        />
      </Menu>
    </>
  );
};

export default BillingShortcuts;
