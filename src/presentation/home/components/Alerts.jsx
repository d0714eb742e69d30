import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import StatusPill from '../../../components/pills/StatusPill';
import { toPhoneTime, useCountdown } from '../../../lib/core/useCountdown';
import { formatCountdown } from '../../../utils/format';
import domiciliation from '../../shared/domiciliation/alertLooks';
import invoices from '../../shared/invoices/alertLooks';
import popup from '../../shared/popup/alertLooks';
import rooms from '../../shared/rooms/alertLooks';

const KINDS = { ...rooms, ...popup, ...invoices, ...domiciliation };

const TimeLeft = ({ deadline }) => {
  const { t } = useTranslation();
  const seconds = useCountdown(deadline);
  return seconds > 0 ? (
    <StatusPill tone="accent" label={formatCountdown(seconds)} />
  ) : (
    <StatusPill label={t('home.lapsed')} />
  );
};

/** What needs the client now, each one tap from its action. */
const Alerts = ({ alerts, serverNow, receivedAt }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const known = alerts.filter(({ kind }) => kind in KINDS);
  if (known.length === 0) return null;
  return (
    <Menu>
      {known.map(({ kind, id, params, until, ...values }) => {
        const { route, ...look } = KINDS[kind];
        return (
          <MenuRow
            key={kind + id}
            {...look}
            label={t(`alerts.${kind}.label`, values)}
            detail={t(`alerts.${kind}.detail`, values)}
            trailing={until && <TimeLeft deadline={toPhoneTime(until, serverNow, receivedAt)} />}
            onPress={() => navigation.navigate(route, params)}
          />
        );
      })}
    </Menu>
  );
};

export default Alerts;
