import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed, object } from 'yup';

import Notice from '../../../../components/feedback/Notice';
import TextField from '../../../../components/inputs/TextField';
import FormSheet from '../../../../components/modals/FormSheet';
import { MAX_LENGTH } from '../../../../constants/limits';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { allocateSpot } from '../../../../lib/staffMap';
import { REQUIRED, requiredText } from '../../../../utils/rules';
import ClientField from '../../../shared/clients/ClientField';
import CategoryField from '../../../shared/popup/CategoryField';
import { formatSpot } from '../../../shared/popup/wording';

const schema = object({
  client: mixed().required(REQUIRED),
  brandName: requiredText(MAX_LENGTH.name),
  category: requiredText(MAX_LENGTH.name),
});

const AllocateSheet = ({ spot, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(
    schema,
    { client: null, brandName: '', category: '' },
    `allocate:${spot.id}`,
  );

  // The brand starts as the client's company or name, until staff type another.
  const { getValues, setValue, control } = form;
  const client = useWatch({ control, name: 'client' });
  const name = client?.company_name ?? client?.full_name;
  const suggested = useRef('');
  useEffect(() => {
    if (!name || getValues('brandName') !== suggested.current) return;
    suggested.current = name;
    setValue('brandName', name, { shouldValidate: true });
  }, [name, getValues, setValue]);

  return (
    <FormSheet
      title={t('popup.allocate.open')}
      subtitle={formatSpot(spot)}
      form={form}
      perform={(values, write) => allocateSpot(spot, values, write)}
      submitLabel={t('popup.allocate.confirm')}
      done={t('popup.allocate.done', spot)}
      onClose={onClose}
    >
      <ClientField form={form} name="client" />
      <TextField
        form={form}
        name="brandName"
        label={t('popup.form.brandName')}
        autoCapitalize="words"
      />
      <CategoryField form={form} name="category" />
      <Notice icon="receipt" text={t('popup.allocate.text', spot)} />
    </FormSheet>
  );
};

export default AllocateSheet;
