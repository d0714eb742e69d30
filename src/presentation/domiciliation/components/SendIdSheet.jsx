import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import Button from '../../../components/buttons/Button';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import ChoiceField from '../../../components/inputs/ChoiceField';
import FormSheet from '../../../components/modals/FormSheet';
import Text from '../../../components/text/Text';
import { useSchemaForm } from '../../../lib/core/useSchemaForm';
import { useDocuments } from '../../../lib/documents';
import { sendId } from '../../../lib/domiciliation';
import { message } from '../../../utils/rules';
import DocumentSheet from '../../shared/documents/DocumentSheet';

const schema = object({
  documentId: string().required(message('domiciliation.identity.required')),
});

const SendIdSheet = ({ file, onClose }) => {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const documents = useDocuments();
  const form = useSchemaForm(schema, { documentId: '' }, `domiciliation-id:${file.id}`);
  const options = (documents.data?.items ?? [])
    .filter(({ type, expiry }) => type === 'id_card' && expiry !== 'expired')
    .map(({ id, name }) => ({ value: id, label: name, icon: 'id-card-outline' }));

  return (
    <FormSheet
      title={t('domiciliation.identity.title')}
      subtitle={file.legal_name}
      form={form}
      perform={({ documentId }, write) => sendId(file.id, documentId, write)}
      submitLabel={t('domiciliation.identity.confirm')}
      done={t('domiciliation.identity.done')}
      onClose={onClose}
    >
      <Text color="secondary">
        {t('domiciliation.identity.choose', { name: file.manager_name })}
      </Text>
      <ErrorNotice error={documents.error} />
      <ChoiceField form={form} name="documentId" options={options} />
      <Button
        small
        variant="secondary"
        icon="add"
        label={t('domiciliation.documents.add.id_card')}
        onPress={() => setAdding(true)}
      />
      {isAdding && (
        <DocumentSheet
          item={{ type: 'id_card' }}
          onSaved={({ id }) => form.setValue('documentId', id, { shouldValidate: true })}
          onClose={() => setAdding(false)}
        />
      )}
    </FormSheet>
  );
};

export default SendIdSheet;
