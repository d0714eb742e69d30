import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import TextField from '../../../components/inputs/TextField';
import FormSheet from '../../../components/modals/FormSheet';
import { MAX_LENGTH } from '../../../constants/limits';
import { saveDetails } from '../../../lib/account';
import { useEditForm } from '../../../lib/core/useEditForm';
import { formatPhone } from '../../../utils/identifiers';
import { phoneRule, requiredText } from '../../../utils/rules';
import NameField from '../../shared/account/NameField';

const schema = object({ name: requiredText(MAX_LENGTH.name), phone: phoneRule() });

const valuesOf = (profile) => ({ name: profile.full_name, phone: formatPhone(profile.phone) });

const DetailsSheet = ({ profile, onClose }) => {
  const { t } = useTranslation();
  const form = useEditForm(schema, profile, valuesOf, 'personal-details');
  return (
    <FormSheet
      title={t('account.details.title')}
      form={form}
      perform={saveDetails}
      done={t('common.saved')}
      onClose={onClose}
    >
      <NameField form={form} />
      <TextField
        form={form}
        name="phone"
        kind="phone"
        label={t('account.details.phone')}
        hint={t('account.details.phoneHint')}
        optional
      />
    </FormSheet>
  );
};

export default DetailsSheet;
