import { useTranslation } from 'react-i18next';
import { mixed, object } from 'yup';

import FileField from '../../../../components/files/FileField';
import FormSheet from '../../../../components/modals/FormSheet';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { attachPaperCopy } from '../../../../lib/staffDomiciliation';
import { REQUIRED } from '../../../../utils/rules';

const schema = object({ copy: mixed().required(REQUIRED) });

const PaperCopySheet = ({ file, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { copy: null }, `paper-copy:${file.id}`);
  return (
    <FormSheet
      title={t('domiciliation.paper.title')}
      subtitle={file.legal_name}
      form={form}
      perform={({ copy }, write) => attachPaperCopy(file, copy, write)}
      done={t('domiciliation.paper.attached')}
      onClose={onClose}
    >
      {(save) => (
        <FileField
          form={form}
          name="copy"
          label={t('domiciliation.paper.copy')}
          uploading={save.busy}
        />
      )}
    </FormSheet>
  );
};

export default PaperCopySheet;
