import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import ChoiceField from '../../../components/inputs/ChoiceField';
import FormSheet from '../../../components/modals/FormSheet';
import { LANGUAGES } from '../../../i18n';
import { saveLanguage } from '../../../lib/account';
import { useSchemaForm } from '../../../lib/core/useSchemaForm';

const schema = object({ language: string().oneOf(LANGUAGES) });

const LanguageSheet = ({ onClose }) => {
  const { t, i18n } = useTranslation();
  const form = useSchemaForm(schema, { language: i18n.language });
  return (
    <FormSheet
      title={t('account.language.title')}
      form={form}
      perform={saveLanguage}
      // Worded after the change, so in the new language.
      done={() => i18n.t('common.saved')}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="language"
        label={t('account.language.label')}
        hint={t('account.language.hint')}
        options={LANGUAGES.map((value) => ({ value, label: t(`account.language.names.${value}`) }))}
      />
    </FormSheet>
  );
};

export default LanguageSheet;
