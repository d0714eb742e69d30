import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';

import FormSheet from '../../../../components/modals/FormSheet';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { closeDays } from '../../../../lib/staffClosures';
import { capitalize, formatDate } from '../../../../utils/format';
import { message } from '../../../../utils/rules';
import TickList from './TickList';
import { closedToast } from './closureWords';

const schema = object({ dates: array().min(1, message('staffRooms.holidays.oneDay')) });

const HolidaysSheet = ({ holidays, onClose }) => {
  const { t } = useTranslation();
  const [days] = useState(() =>
    holidays.map(({ date, code }) => ({ date, reason: t(`staffRooms.holidays.names.${code}`) })),
  );
  const form = useSchemaForm(schema, {}, 'holidays', {
    given: { dates: days.map(({ date }) => date) },
  });
  const dates = useWatch({ control: form.control, name: 'dates' });

  return (
    <FormSheet
      title={t('staffRooms.holidays.title')}
      subtitle={t('staffRooms.holidays.hint')}
      form={form}
      perform={(_values, write) =>
        closeDays(
          days.filter(({ date }) => dates.includes(date)),
          write,
        )
      }
      submitLabel={t('staffRooms.holidays.submit', { count: dates.length })}
      done={closedToast}
      onClose={onClose}
    >
      <TickList
        form={form}
        name="dates"
        options={days.map(({ date, reason }) => ({
          value: date,
          label: reason,
          detail: capitalize(formatDate(date, 'longDate')),
        }))}
      />
    </FormSheet>
  );
};

export default HolidaysSheet;
