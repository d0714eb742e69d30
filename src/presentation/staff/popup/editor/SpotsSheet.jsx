import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import Notice from '../../../../components/feedback/Notice';
import FormSheet from '../../../../components/modals/FormSheet';
import { useEditForm } from '../../../../lib/core/useEditForm';
import { updateSpots } from '../../../../lib/staffMap';
import { formatLabels } from '../../../shared/popup/wording';
import TermsFields, { OPTIONAL_TERMS } from './TermsFields';

const schema = object(OPTIONAL_TERMS);

const BLANK = { width: '', depth: '', price: '' };

/** Prices or sizes several spots. Only the fields that are filled in are sent. */
const SpotsSheet = ({ eventId, spots, ...sheet }) => {
  const { t } = useTranslation();
  const ids = spots.map(({ id }) => id).sort();
  const form = useEditForm(schema, ids, () => BLANK, `spots:${ids}`);
  return (
    <FormSheet
      title={t('popup.copy.spots', { count: spots.length })}
      subtitle={formatLabels(spots)}
      form={form}
      done={t('common.saved')}
      perform={(values) => updateSpots(eventId, spots, values)}
      {...sheet}
    >
      <TermsFields form={form} />
      <Notice tone="neutral" text={t('popup.editor.blankKeeps')} />
    </FormSheet>
  );
};

export default SpotsSheet;
