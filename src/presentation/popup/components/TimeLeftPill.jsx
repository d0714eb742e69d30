import { useTranslation } from 'react-i18next';

import StatusPill from '../../../components/pills/StatusPill';
import { useCountdown } from '../../../lib/core/useCountdown';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const inLargestUnit = (seconds) => {
  if (seconds >= 2 * DAY) return { unit: 'days', count: Math.floor(seconds / DAY) };
  if (seconds >= HOUR) return { unit: 'hours', count: Math.floor(seconds / HOUR) };
  return { unit: 'minutes', count: Math.ceil(seconds / MINUTE) };
};

/** The time left to apply. `closesAt` is on the phone's clock. */
const TimeLeftPill = ({ closesAt }) => {
  const { t } = useTranslation();
  const seconds = useCountdown(closesAt);
  if (seconds === 0) return <StatusPill label={t('popup.phases.deadline_passed')} />;
  const { unit, count } = inLargestUnit(seconds);
  return (
    <StatusPill
      tone={unit === 'days' ? 'accent' : 'warning'}
      label={t(`popup.event.left.${unit}`, { count })}
    />
  );
};

export default TimeLeftPill;
