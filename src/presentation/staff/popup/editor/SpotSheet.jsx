import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import TextField from '../../../../components/inputs/TextField';
import FormSheet from '../../../../components/modals/FormSheet';
import { useEditForm } from '../../../../lib/core/useEditForm';
import { saveSpot } from '../../../../lib/staffMap';
import { EVENT_LIMITS } from '../../../../lib/staffPopup';
import { formatMoneyInput, formatNumber } from '../../../../utils/format';
import { requiredText } from '../../../../utils/rules';
import TermsFields, { TERMS_RULES } from './TermsFields';

const schema = object({ label: requiredText(EVENT_LIMITS.label), ...TERMS_RULES });

const valuesOf = (spot) => ({
  label: spot.label,
  width: formatNumber(spot.width_m),
  depth: formatNumber(spot.depth_m),
  price: formatMoneyInput(spot.price_cents),
});

/** Changes a free spot, or adds one that has no id yet. */
const SpotSheet = ({ eventId, spot, ...sheet }) => {
  const { t } = useTranslation();
  const { id, label } = spot;
  const form = useEditForm(
    schema,
    id && spot,
    (stored) => valuesOf(stored ?? spot),
    `spot:${id ?? [eventId, spot.row, spot.col]}`,
  );

  return (
    <FormSheet
      title={id ? t('popup.spot.named', { label }) : t('popup.editor.newSpot')}
      form={form}
      done={t('common.saved')}
      perform={(values, write) => saveSpot(eventId, spot, values, write)}
      {...sheet}
    >
      <TextField
        form={form}
        name="label"
        label={t('popup.editor.label')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TermsFields form={form} />
    </FormSheet>
  );
};

export default SpotSheet;
