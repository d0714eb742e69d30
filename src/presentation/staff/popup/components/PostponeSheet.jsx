import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import Notice from '../../../../components/feedback/Notice';
import ReasonField from '../../../../components/inputs/ReasonField';
import FormSheet from '../../../../components/modals/FormSheet';
import { MAX_LENGTH } from '../../../../constants/limits';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { rescheduleEvent } from '../../../../lib/staffMarket';
import { requiredText } from '../../../../utils/rules';
import { formatEventDates } from '../../../shared/popup/wording';
import DateFields, { DATE_RULES, datesOf } from './DateFields';
import Impact from './Impact';

const schema = object({ ...DATE_RULES, reason: requiredText(MAX_LENGTH.reason) });

const PostponeSheet = ({ event, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(
    schema,
    { ...datesOf(event), startDate: null, endDate: null, reason: '' },
    `postpone-event:${event.id}`,
  );
  return (
    <FormSheet
      title={t('popup.postpone.open')}
      subtitle={`${event.title} · ${formatEventDates(event)}`}
      form={form}
      perform={(values, write) => rescheduleEvent(event.id, values, write)}
      submitLabel={t('popup.postpone.confirm')}
      done={(moved) => [t('popup.postpone.done'), formatEventDates(moved)]}
      onClose={onClose}
    >
      <Impact eventId={event.id} paidLabel={t('popup.impact.carried')} />
      <Notice text={t('popup.postpone.text')} />
      <DateFields form={form} />
      <ReasonField form={form} />
    </FormSheet>
  );
};

export default PostponeSheet;
