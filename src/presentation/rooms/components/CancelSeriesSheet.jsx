import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import Notice from '../../../components/feedback/Notice';
import ChoiceField from '../../../components/inputs/ChoiceField';
import ReasonField from '../../../components/inputs/ReasonField';
import FormSheet from '../../../components/modals/FormSheet';
import { MAX_LENGTH } from '../../../constants/limits';
import { cancelBookings } from '../../../lib/bookings';
import { useSchemaForm } from '../../../lib/core/useSchemaForm';
import { capitalize, formatDate } from '../../../utils/format';
import { message, requiredText } from '../../../utils/rules';
import { listDates } from '../../shared/rooms/slotWords';
import { cancelConsequence } from './cancelConsequence';

const schemaFor = (needsReason) =>
  object({
    fromId: string().required(message('rooms.series.fromRequired')),
    ...(needsReason && { reason: requiredText(MAX_LENGTH.reason) }),
  });

/** Cancels one of `bookings` and all those after it. */
const CancelSeriesSheet = ({ bookings, needsReason, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(schemaFor(needsReason), {}, `cancel-series:${bookings[0].series_id}`, {
    given: { fromId: null },
  });
  const fromId = useWatch({ control: form.control, name: 'fromId' });
  const chosen = fromId ? bookings.slice(bookings.findIndex(({ id }) => id === fromId)) : [];
  const count = chosen.length;

  return (
    <FormSheet
      title={t('rooms.series.cancel')}
      form={form}
      perform={({ reason }, write) => cancelBookings(chosen, reason, write)}
      variant="destructive"
      submitLabel={t('rooms.series.confirmCancel', { count })}
      done={t('rooms.series.cancelled', { count })}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="fromId"
        label={t('rooms.series.from')}
        options={bookings.map(({ id, date }) => ({
          value: id,
          label: capitalize(formatDate(date, 'shortDay')),
        }))}
      />
      {count > 0 && (
        <Notice
          tone="warning"
          title={listDates(chosen.map(({ date }) => date))}
          text={cancelConsequence(chosen)}
        />
      )}
      {needsReason && <ReasonField form={form} />}
    </FormSheet>
  );
};

export default CancelSeriesSheet;
