import { useTranslation } from 'react-i18next';

import ChoiceField from '../../../components/inputs/ChoiceField';
import TextField from '../../../components/inputs/TextField';
import { wordFor } from '../../../utils/codes';

export const choiceLabel = (value) => wordFor('centre.settings.choices', value);

/** One field of SECTIONS. */
const SettingField = ({ form, name, rule, show, unit, choices, ...input }) => {
  const { t } = useTranslation();
  const field = {
    form,
    name,
    label: t(`centre.settings.fields.${name}`),
    hint: t(`centre.settings.hints.${name}`, { defaultValue: '' }),
  };
  return choices ? (
    <ChoiceField
      {...field}
      options={choices.map((value) => ({ value, label: choiceLabel(value) }))}
    />
  ) : (
    <TextField
      {...field}
      optional={rule.isValidSync('')}
      unit={unit && t(`centre.units.${unit}`)}
      {...input}
    />
  );
};

export default SettingField;
