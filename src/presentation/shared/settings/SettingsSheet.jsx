import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import FormSheet from '../../../components/modals/FormSheet';
import Text from '../../../components/text/Text';
import { useEditForm } from '../../../lib/core/useEditForm';
import { updateCentre } from '../../../lib/staffCentre';
import SettingField, { choiceLabel } from './SettingField';
import { SECTIONS } from './sections';

/** The form of one of SECTIONS. */
const SettingsSheet = ({ section, centre, onSaved, onClose }) => {
  const { t } = useTranslation();
  const fields = Object.entries(SECTIONS[section].fields);
  const byName = (pick) =>
    Object.fromEntries(fields.map(([name, field]) => [name, pick(field, name)]));

  const form = useEditForm(
    object(byName(({ rule }) => rule)),
    centre,
    (stored) =>
      byName(({ show = String }, name) => (stored[name] === null ? '' : show(stored[name]))),
    `centre:${section}`,
    { describe: byName(({ choices }) => choices && choiceLabel) },
  );

  return (
    <FormSheet
      title={t(`centre.settings.sections.${section}.title`)}
      onClose={onClose}
      form={form}
      perform={updateCentre}
      done={t('common.saved')}
      onDone={onSaved}
    >
      <Text color="secondary">{t(`centre.settings.sections.${section}.text`)}</Text>
      {fields.map(([name, field]) => (
        <SettingField key={name} form={form} name={name} {...field} />
      ))}
    </FormSheet>
  );
};

export default SettingsSheet;
