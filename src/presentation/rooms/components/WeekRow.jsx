import { useTranslation } from 'react-i18next';

import CheckRow from '../../../components/inputs/CheckRow';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import StatusPill from '../../../components/pills/StatusPill';
import { capitalize, formatDate } from '../../../utils/format';

const WeekRow = ({ week, checked, onChange }) => {
  const { t } = useTranslation();
  const clashes = week.state !== 'free' && !checked;
  return (
    <Row gap="sm">
      <Stack fill>
        <CheckRow
          label={capitalize(formatDate(week.date, 'longDay'))}
          detail={!clashes && !week.can_cancel && t('rooms.terms.final')}
          checked={checked}
          disabled={clashes}
          onChange={onChange}
        />
      </Stack>
      {clashes && <StatusPill tone="warning" label={t(`rooms.states.${week.state}`)} />}
    </Row>
  );
};

export default WeekRow;
