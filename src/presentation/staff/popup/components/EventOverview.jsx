import { useTranslation } from 'react-i18next';

import Row from '../../../../components/layout/Row';
import StatusPill from '../../../../components/pills/StatusPill';
import Text from '../../../../components/text/Text';
import { wordFor } from '../../../../utils/codes';
import EventFacts from '../../../shared/popup/EventFacts';
import Occupancy from '../../../shared/popup/Occupancy';

const PHASE_TONES = {
  open: 'success',
  deadline_passed: 'primary',
  draft: 'accent',
  cancelled: 'danger',
};

export const phaseTone = ({ phase }) => PHASE_TONES[phase] ?? 'neutral';

/** The content of an event's card for staff. `pending` counts the applications to review. */
const EventOverview = ({ event, pending, waiting }) => {
  const { t } = useTranslation();
  return (
    <>
      <Row wrap gap="sm">
        <StatusPill tone={phaseTone(event)} label={wordFor('popup.phases', event.phase)} />
        {pending > 0 && (
          <StatusPill tone="warning" label={t('popup.manage.toReview', { count: pending })} />
        )}
        {waiting > 0 && (
          <StatusPill tone="primary" label={t('popup.manage.waiting', { count: waiting })} />
        )}
      </Row>
      <Text variant="section">{event.title}</Text>
      <EventFacts event={event} />
      {event.phase !== 'cancelled' && <Occupancy event={event} />}
    </>
  );
};

export default EventOverview;
