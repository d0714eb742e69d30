import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Chip from '../../../../components/inputs/Chip';
import Field from '../../../../components/inputs/Field';
import Row from '../../../../components/layout/Row';
import { DOCUMENT_TYPES } from '../../../../lib/documents';
import { toggled } from '../../../../utils/toggled';

const RequiredDocumentsField = ({ form, name, label }) => {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name }).field;
  return (
    <Field optional label={label} hint={t('popup.details.requiredHint')}>
      <Row wrap gap="sm" role="group" aria-label={label}>
        {DOCUMENT_TYPES.filter((type) => type !== 'other').map((type) => (
          <Chip
            key={type}
            role="checkbox"
            icon={value.includes(type) ? 'checkbox' : 'square-outline'}
            label={t(`documents.types.${type}`)}
            selected={value.includes(type)}
            onPress={() => onChange(toggled(value, type))}
          />
        ))}
      </Row>
    </Field>
  );
};

export default RequiredDocumentsField;
