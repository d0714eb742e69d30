import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import StatusPill from '../../../components/pills/StatusPill';
import { toPhoneTime, useCountdown } from '../../../lib/core/useCountdown';
import { formatCountdown } from '../../../utils/format';

const KINDS = {
  hold: { route: 'ApplicationForm', icon: 'timer-outline', tone: 'accent' },
  overdue: { route: 'Invoice', icon: 'alarm-outline', tone: 'danger' },
  contract: { route: 'DomiciliationContract', icon: 'create-outline', tone: 'lagoon' },
  post: { route: 'Domiciliation', icon: 'mail-outline', tone: 'lagoon' },
};

const TimeLeft = ({ deadline }) => {
  const { t } = useTranslation();
  const seconds = useCountdown(deadline);
  return seconds > 0 ? (
    <StatusPill tone="accent" label={formatCountdown(seconds)} />
  ) : (
    <StatusPill label={t('home.alerts.lapsed')} />
  );
};

/** What needs the client now, each one tap from its action. */
const Alerts = ({ alerts, serverNow, receivedAt }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Menu>
      {alerts.map(({ kind, id, params, until, ...values }) => {
        const { route, ...look } = KINDS[kind];
        return (
          <MenuRow
            key={kind + id}
            {...look}
            label={t(`home.alerts.${kind}.label`, values)}
            detail={t(`home.alerts.${kind}.detail`, values)}
            trailing={until && <TimeLeft deadline={toPhoneTime(until, serverNow, receivedAt)} />}
            onPress={() => navigation.navigate(route, params)}
          />
        );
      })}
    </Menu>
  );
};

export default Alerts;
