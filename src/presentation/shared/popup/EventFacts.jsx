import { useTranslation } from 'react-i18next';

import Stack from '../../../components/layout/Stack';
import IconText from '../../../components/text/IconText';
import { formatEventDates } from './wording';

const EventFacts = ({ event }) => {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <IconText icon="calendar-outline" variant="label" color="text">
        {formatEventDates(event)}
      </IconText>
      {Boolean(event.hours) && <IconText icon="time-outline">{event.hours}</IconText>}
      <IconText icon="hourglass-outline">
        {t('popup.event.deadline', { at: event.apply_deadline })}
      </IconText>
    </Stack>
  );
};

export default EventFacts;
