import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import DateField from '../../../../components/inputs/DateField';
import FormSheet from '../../../../components/modals/FormSheet';
import { useEditForm } from '../../../../lib/core/useEditForm';
import { recordIdExpiry } from '../../../../lib/staffDomiciliation';
import { REQUIRED } from '../../../../utils/rules';

const schema = object({ day: string().required(REQUIRED) });

const valuesOf = (file) => ({ day: file.id_expires_on });

const IdExpirySheet = ({ file, onClose }) => {
  const { t } = useTranslation();
  const form = useEditForm(schema, file, valuesOf, `domiciliation-id-expiry:${file.id}`);
  return (
    <FormSheet
      title={t('domiciliation.identity.title')}
      subtitle={file.manager_name}
      form={form}
      perform={({ day }, write) => recordIdExpiry(file.id, day, write)}
      done={t('common.saved')}
      onClose={onClose}
    >
      <DateField
        form={form}
        name="day"
        label={t('domiciliation.identity.day')}
        hint={t('domiciliation.identity.dayHint')}
      />
    </FormSheet>
  );
};

export default IdExpirySheet;
