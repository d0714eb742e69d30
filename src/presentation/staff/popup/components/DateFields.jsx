import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';

import DateField from '../../../../components/inputs/DateField';
import { message, REQUIRED } from '../../../../utils/rules';
import { inReunion, toDay } from '../../../../utils/time';

const chosen = () => string().required(REQUIRED);
const inOrder = (first, last) => !first || !last || first <= last;

export const DATE_RULES = {
  startDate: chosen(),
  endDate: chosen().test('order', message('popup.details.endsTooSoon'), (day, { parent }) =>
    inOrder(parent.startDate, day),
  ),
  deadlineDay: chosen().test('order', message('popup.details.deadlineTooLate'), (day, { parent }) =>
    inOrder(day, parent.endDate),
  ),
  deadlineTime: chosen(),
};

export const datesOf = (event) => ({
  startDate: event?.start_date ?? null,
  endDate: event?.end_date ?? null,
  deadlineDay: event ? toDay(event.apply_deadline) : null,
  deadlineTime: event ? inReunion(event.apply_deadline).format('HH:mm') : '18:00',
});

/** An event's days, unless they are fixed, and its deadline. */
const DateFields = ({ form, hasFixedDates }) => {
  const { t } = useTranslation();
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const field = (name) => ({ form, name, label: t(`popup.details.${name}`) });
  return (
    <>
      {!hasFixedDates && (
        <>
          <DateField {...field('startDate')} />
          <DateField {...field('endDate')} min={startDate} />
        </>
      )}
      <DateField {...field('deadlineDay')} />
      <DateField {...field('deadlineTime')} mode="time" hint={t('popup.details.timeHint')} />
    </>
  );
};

export default DateFields;
