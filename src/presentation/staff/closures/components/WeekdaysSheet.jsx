import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';

import FormSheet from '../../../../components/modals/FormSheet';
import { useEditForm } from '../../../../lib/core/useEditForm';
import { setOpenWeekdays } from '../../../../lib/staffClosures';
import { message } from '../../../../utils/rules';
import TickList from './TickList';
import { closedToast, weekdayName, WEEKDAYS } from './closureWords';

const schema = object({ weekdays: array().min(1, message('staffRooms.closures.oneWeekday')) });

const valuesOf = (centre) => ({ weekdays: centre.open_weekdays });

const WeekdaysSheet = ({ weekdays, onSaved, onClose }) => {
  const { t } = useTranslation();
  const form = useEditForm(schema, { open_weekdays: weekdays }, valuesOf, 'weekdays');

  return (
    <FormSheet
      title={t('staffRooms.closures.weekdays')}
      subtitle={t('staffRooms.closures.weekdaysHint')}
      onClose={onClose}
      form={form}
      perform={setOpenWeekdays}
      done={closedToast}
      onDone={onSaved}
    >
      <TickList
        form={form}
        name="weekdays"
        options={WEEKDAYS.map((value) => ({ value, label: weekdayName(value) }))}
      />
    </FormSheet>
  );
};

export default WeekdaysSheet;
