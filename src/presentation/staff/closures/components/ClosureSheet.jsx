import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import Notice from '../../../../components/feedback/Notice';
import ChoiceField from '../../../../components/inputs/ChoiceField';
import DateField from '../../../../components/inputs/DateField';
import TextField from '../../../../components/inputs/TextField';
import FormSheet from '../../../../components/modals/FormSheet';
import { MAX_LENGTH } from '../../../../constants/limits';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { SLOTS } from '../../../../lib/rooms';
import { addClosure } from '../../../../lib/staffClosures';
import { message, REQUIRED, requiredText } from '../../../../utils/rules';
import { slotName } from '../../../shared/rooms/slotWords';
import { closedToast } from './closureWords';

const schemaFrom = (today) =>
  object({
    startDate: string()
      .required(REQUIRED)
      .test('future', message('staffRooms.closures.form.startPast'), (day) => !day || day >= today),
    endDate: string()
      .nullable()
      .test(
        'order',
        message('staffRooms.closures.form.endBeforeStart'),
        (day, { parent }) => !day || !parent.startDate || day >= parent.startDate,
      ),
    reason: requiredText(MAX_LENGTH.reason),
    roomId: string().nullable(),
  });

const BLANK = { startDate: null, endDate: null, reason: '', roomId: null, slot: 'DAY' };

const ClosureSheet = ({ rooms, today, onSaved, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(schemaFrom(today), BLANK, 'closure');
  const startDate = useWatch({ control: form.control, name: 'startDate' });

  const field = (name) => ({ form, name, label: t(`staffRooms.closures.form.${name}`) });

  return (
    <FormSheet
      title={t('staffRooms.closures.add')}
      onClose={onClose}
      form={form}
      perform={addClosure}
      submitLabel={t('staffRooms.closures.form.submit')}
      done={closedToast}
      onDone={onSaved}
    >
      <ChoiceField
        {...field('roomId')}
        options={[
          { value: null, label: t('staffRooms.closures.allRooms') },
          ...rooms.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <DateField {...field('startDate')} min={today} />
      <DateField
        {...field('endDate')}
        min={startDate ?? today}
        optional
        hint={t('staffRooms.closures.form.endHint')}
      />
      <ChoiceField
        {...field('slot')}
        options={SLOTS.map((value) => ({ value, label: slotName(value) }))}
      />
      <TextField
        {...field('reason')}
        placeholder={t('staffRooms.closures.form.reasonExample')}
        hint={t('staffRooms.closures.form.reasonHint')}
      />
      <Notice text={t('staffRooms.closures.nothingCancelled')} />
    </FormSheet>
  );
};

export default ClosureSheet;
