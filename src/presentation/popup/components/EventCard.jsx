import { useTranslation } from 'react-i18next';

import Row from '../../../components/layout/Row';
import StatusPill from '../../../components/pills/StatusPill';
import Text from '../../../components/text/Text';
import { STANDING_TONES } from '../../shared/popup/ApplicationPill';
import CoverCard from '../../shared/popup/CoverCard';
import EventFacts from '../../shared/popup/EventFacts';
import Occupancy from '../../shared/popup/Occupancy';
import TimeLeftPill from './TimeLeftPill';

const EventCard = ({ event, closesAt, onPress }) => {
  const { t } = useTranslation();
  const { hold, application } = event;
  return (
    <CoverCard event={event} onPress={onPress}>
      <Text variant="section" numberOfLines={3}>
        {event.title}
      </Text>
      <EventFacts event={event} />
      <Row wrap gap="sm">
        <TimeLeftPill closesAt={closesAt} />
        {hold && <StatusPill tone="warning" label={t('popup.stake.held', { label: hold.label })} />}
        {application && (
          <StatusPill
            tone={STANDING_TONES[application.standing]}
            label={t(`popup.stake.${application.standing}`, { label: application.spot.label })}
          />
        )}
      </Row>
      <Occupancy event={event} />
    </CoverCard>
  );
};

export default EventCard;
