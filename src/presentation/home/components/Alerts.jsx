import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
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
// More rows would push the tiles out of sight.
const MAX_ROWS = 4;

const isUrgent = ({ kind, until }) => Boolean(until) || KINDS[kind].tone === 'danger';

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
  const [showsAll, setShowsAll] = useState(false);
  const known = alerts
    .filter(({ kind }) => kind in KINDS)
    .sort((a, b) => isUrgent(b) - isUrgent(a));
  if (known.length === 0) return null;
  const shown = showsAll || known.length <= MAX_ROWS ? known : known.slice(0, MAX_ROWS - 1);
  return (
    <Menu>
      {shown.map(({ kind, id, params, until, ...values }) => {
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
      {shown !== known && (
        <MenuRow
          icon="ellipsis-horizontal"
          tone="neutral"
          label={t('home.moreAlerts', { number: known.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Menu>
  );
};

export default Alerts;
