import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import Notice from '../../../../components/feedback/Notice';
import FormSheet from '../../../../components/modals/FormSheet';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { updateSpots } from '../../../../lib/staffMap';
import { formatLabels } from '../../../shared/popup/wording';
import TermsFields, { OPTIONAL_TERMS } from './TermsFields';

const schema = object(OPTIONAL_TERMS);

/** Prices or sizes several spots. It keeps no draft, which could be taken for another selection's. */
const SpotsSheet = ({ eventId, spots, ...sheet }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { width: '', depth: '', price: '' });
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
