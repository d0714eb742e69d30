import { useTranslation } from 'react-i18next';

import Notice from '../../../components/feedback/Notice';
import { useCountdown } from '../../../lib/core/useCountdown';
import SpotSummary from '../../shared/popup/SpotSummary';

/** The spot of the application form. It is painted as the client's only while their `hold` runs. */
const WantedSpot = ({ spot, hold, canApply }) => {
  const { t } = useTranslation();
  const isHeld = useCountdown(hold?.endsAt) > 0;
  const unheld = hold ? 'available' : spot.status;
  return (
    <>
      <SpotSummary spot={spot} look={isHeld ? 'mine' : unheld} />
      {isHeld && hold.is_offer && (
        <Notice tone="accent" icon="time" text={t('popup.offer.until', { at: hold.held_until })} />
      )}
      {!isHeld && canApply && (
        <Notice
          tone="warning"
          title={t('popup.form.unheld.title')}
          text={t('popup.form.unheld.text')}
        />
      )}
    </>
  );
};

export default WantedSpot;
