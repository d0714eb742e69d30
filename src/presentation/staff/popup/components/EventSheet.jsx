import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';

import Notice from '../../../../components/feedback/Notice';
import TextField from '../../../../components/inputs/TextField';
import FormSheet from '../../../../components/modals/FormSheet';
import { MAX_LENGTH } from '../../../../constants/limits';
import { useEditForm } from '../../../../lib/core/useEditForm';
import { EVENT_LIMITS, saveEvent } from '../../../../lib/staffPopup';
import { optionalText, requiredText } from '../../../../utils/rules';
import { formatDocumentTypes, formatEventDates } from '../../../shared/popup/wording';
import DateFields, { DATE_RULES, datesOf } from './DateFields';
import RequiredDocumentsField from './RequiredDocumentsField';

const schema = object({
  title: requiredText(MAX_LENGTH.name),
  ...DATE_RULES,
  hours: optionalText(MAX_LENGTH.name),
  description: optionalText(EVENT_LIMITS.text),
  rules: optionalText(EVENT_LIMITS.text),
  requiredDocuments: array(),
});

const valuesOf = (event) => ({
  title: event?.title ?? '',
  ...datesOf(event),
  hours: event?.hours ?? '',
  description: event?.description ?? '',
  rules: event?.rules ?? '',
  requiredDocuments: event?.required_documents ?? [],
});

/** Edits `event`, or adds one without it. */
const EventSheet = ({ event, hasFixedDates, ...props }) => {
  const { t } = useTranslation();
  const form = useEditForm(schema, event, valuesOf, `event:${event?.id ?? 'new'}`, {
    describe: { requiredDocuments: formatDocumentTypes },
  });
  const field = (name) => ({ form, name, label: t(`popup.details.${name}`) });
  const longText = (name) => ({
    ...field(name),
    hint: t(`popup.details.${name}Hint`),
    counter: EVENT_LIMITS.text,
    multiline: true,
  });

  return (
    <FormSheet
      title={t(event ? 'popup.manage.edit' : 'popup.manage.add')}
      form={form}
      done={t('common.saved')}
      perform={(values, write) => saveEvent(event?.id, values, write)}
      {...props}
    >
      <TextField {...field('title')} />
      {hasFixedDates && (
        <Notice
          icon="calendar"
          title={formatEventDates(event)}
          text={t('popup.details.fixedDates')}
        />
      )}
      <DateFields form={form} hasFixedDates={hasFixedDates} />
      <TextField {...field('hours')} hint={t('popup.details.hoursHint')} optional />
      <TextField {...longText('description')} />
      <TextField {...longText('rules')} />
      <RequiredDocumentsField {...field('requiredDocuments')} />
    </FormSheet>
  );
};

export default EventSheet;
