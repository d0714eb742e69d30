import { useTranslation } from 'react-i18next';

import Row from '../../../components/layout/Row';
import StatusPill from '../../../components/pills/StatusPill';
import Text from '../../../components/text/Text';
import { wordFor } from '../../../utils/codes';
import { standingTone } from '../../shared/popup/ApplicationPill';
import CoverCard from '../../shared/popup/CoverCard';
import EventFacts from '../../shared/popup/EventFacts';
import Occupancy from '../../shared/popup/Occupancy';
import TimeLeftPill from './TimeLeftPill';

const EventCard = ({ event, closesAt, onPress }) => {
  const { t } = useTranslation();
  const { hold, application, waiting_place: place } = event;
  return (
    <CoverCard event={event} onPress={onPress}>
      <Text variant="section" numberOfLines={3}>
        {event.title}
      </Text>
      <EventFacts event={event} />
      <Row wrap gap="sm">
        <TimeLeftPill closesAt={closesAt} />
        {hold && <StatusPill tone="warning" label={t('popup.stake.held', { label: hold.label })} />}
        {place > 0 && <StatusPill tone="primary" label={t('popup.stake.waiting', { place })} />}
        {application && (
          <StatusPill
            tone={standingTone(application.standing)}
            label={wordFor('popup.stake', application.standing, { label: application.spot.label })}
          />
        )}
      </Row>
      <Occupancy event={event} />
    </CoverCard>
  );
};

export default EventCard;
