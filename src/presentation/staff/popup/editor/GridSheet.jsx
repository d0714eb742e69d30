import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import TextField from '../../../../components/inputs/TextField';
import Row from '../../../../components/layout/Row';
import FormSheet from '../../../../components/modals/FormSheet';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { generateSpots } from '../../../../lib/staffMap';
import { EVENT_LIMITS } from '../../../../lib/staffPopup';
import { integerRule, message, REQUIRED } from '../../../../utils/rules';
import ReplaceWarning from './ReplaceWarning';
import TermsFields, { TERMS_RULES } from './TermsFields';

const schema = object({
  rows: integerRule(1, EVENT_LIMITS.rows).required(REQUIRED),
  cols: integerRule(1, EVENT_LIMITS.cols)
    .required(REQUIRED)
    .test(
      'total',
      message('errors.too_many_spots', { max: EVENT_LIMITS.spots }),
      (cols, { parent }) => !(cols * parent.rows > EVENT_LIMITS.spots),
    ),
  aisleEvery: integerRule(1, EVENT_LIMITS.cols),
  ...TERMS_RULES,
});

const SUGGESTED = { rows: '4', cols: '4', aisleEvery: '2', width: '3', depth: '2', price: '' };

const GridSheet = ({ event, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, SUGGESTED, `grid:${event.id}`);
  const count = (name) => ({ form, name, kind: 'digits', label: t(`popup.grid.${name}`) });

  return (
    <FormSheet
      title={t('popup.grid.open')}
      form={form}
      perform={(values) => generateSpots(event.id, values)}
      submitLabel={t('popup.grid.confirm')}
      done={t('popup.editor.ready')}
      onClose={onClose}
    >
      <ReplaceWarning event={event} />
      <Row align="flex-start">
        <TextField {...count('rows')} fill />
        <TextField {...count('cols')} fill />
      </Row>
      <TermsFields form={form} />
      <TextField {...count('aisleEvery')} hint={t('popup.grid.aisleHint')} optional />
    </FormSheet>
  );
};

export default GridSheet;
