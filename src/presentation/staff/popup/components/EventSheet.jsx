import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import DateField from '../../../../components/inputs/DateField';
import TextField from '../../../../components/inputs/TextField';
import FormSheet from '../../../../components/modals/FormSheet';
import { MAX_LENGTH } from '../../../../constants/limits';
import { useEditForm } from '../../../../lib/core/useEditForm';
import { EVENT_LIMITS, saveEvent } from '../../../../lib/staffPopup';
import { message, optionalText, REQUIRED, requiredText } from '../../../../utils/rules';
import { inReunion, toDay } from '../../../../utils/time';

const chosen = () => string().required(REQUIRED);
const inOrder = (first, last) => !first || !last || first <= last;

const schema = object({
  title: requiredText(MAX_LENGTH.name),
  description: optionalText(EVENT_LIMITS.description),
  startDate: chosen(),
  endDate: chosen().test('order', message('popup.details.endsTooSoon'), (day, { parent }) =>
    inOrder(parent.startDate, day),
  ),
  deadlineDay: chosen().test('order', message('popup.details.deadlineTooLate'), (day, { parent }) =>
    inOrder(day, parent.endDate),
  ),
  deadlineTime: chosen(),
});

const BLANK = {
  title: '',
  description: '',
  startDate: null,
  endDate: null,
  deadlineDay: null,
  deadlineTime: '18:00',
};

const valuesOf = (event) => ({
  title: event.title,
  description: event.description,
  startDate: event.start_date,
  endDate: event.end_date,
  deadlineDay: toDay(event.apply_deadline),
  deadlineTime: inReunion(event.apply_deadline).format('HH:mm'),
});

/** Edits `event`, or adds one without it. */
const EventSheet = ({ event, ...props }) => {
  const { t } = useTranslation();
  const form = useEditForm(
    schema,
    event,
    (stored) => (stored ? valuesOf(stored) : BLANK),
    `event:${event?.id ?? 'new'}`,
  );
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const field = (name) => ({ form, name, label: t(`popup.details.${name}`) });

  return (
    <FormSheet
      title={t(event ? 'popup.manage.edit' : 'popup.manage.add')}
      form={form}
      done={t('common.saved')}
      perform={(values, write) => saveEvent(event?.id, values, write)}
      {...props}
    >
      <TextField {...field('title')} />
      <DateField {...field('startDate')} />
      <DateField {...field('endDate')} min={startDate} />
      <DateField {...field('deadlineDay')} />
      <DateField {...field('deadlineTime')} mode="time" hint={t('popup.details.timeHint')} />
      <TextField
        {...field('description')}
        hint={t('popup.details.descriptionHint')}
        counter={EVENT_LIMITS.description}
        multiline
        rows={6}
      />
    </FormSheet>
  );
};

export default EventSheet;
