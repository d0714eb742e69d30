import { useTranslation } from 'react-i18next';

import Row from '../../../../components/layout/Row';
import StatusPill from '../../../../components/pills/StatusPill';
import Text from '../../../../components/text/Text';
import EventFacts from '../../../shared/popup/EventFacts';
import Occupancy from '../../../shared/popup/Occupancy';

export const PHASE_TONES = {
  open: 'success',
  deadline_passed: 'primary',
  closed: 'neutral',
  over: 'neutral',
};

/** The content of an event's card for staff. `pending` counts the applications to review. */
const EventOverview = ({ event, pending }) => {
  const { t } = useTranslation();
  return (
    <>
      <Row wrap gap="sm">
        <StatusPill tone={PHASE_TONES[event.phase]} label={t(`popup.phases.${event.phase}`)} />
        {pending > 0 && (
          <StatusPill tone="warning" label={t('popup.manage.toReview', { count: pending })} />
        )}
      </Row>
      <Text variant="section">{event.title}</Text>
      <EventFacts event={event} />
      <Occupancy event={event} />
    </>
  );
};

export default EventOverview;
