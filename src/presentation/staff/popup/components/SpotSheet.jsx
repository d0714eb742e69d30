import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import ActionButton from '../../../../components/buttons/ActionButton';
import TextField from '../../../../components/inputs/TextField';
import FormSheet from '../../../../components/modals/FormSheet';
import { useClosingAction } from '../../../../components/modals/useClosingAction';
import { useEditForm } from '../../../../lib/core/useEditForm';
import { EVENT_LIMITS, removeSpot, saveSpot } from '../../../../lib/staffPopup';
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

/** Changes or removes a free spot, or adds one that has no id yet. */
const SpotSheet = ({ eventId, spot, onClose }) => {
  const { t } = useTranslation();
  const { id, label } = spot;
  const form = useEditForm(
    schema,
    id && spot,
    (stored) => valuesOf(stored ?? spot),
    `spot:${id ?? [eventId, spot.row, spot.col]}`,
  );
  const remove = useClosingAction(() => removeSpot(id), {
    label: t('popup.editor.remove'),
    done: t('popup.editor.removed', { label }),
    onDone: form.discard,
    onClose,
  });

  return (
    <FormSheet
      title={id ? t('popup.spot.named', { label }) : t('popup.editor.newSpot')}
      form={form}
      done={t('common.saved')}
      perform={(values) => saveSpot(eventId, spot, values)}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="label"
        label={t('popup.editor.label')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TermsFields form={form} />
      {Boolean(id) && (
        <ActionButton
          small
          action={remove}
          variant="danger"
          icon="trash-outline"
          label={t('popup.editor.remove')}
        />
      )}
    </FormSheet>
  );
};

export default SpotSheet;
