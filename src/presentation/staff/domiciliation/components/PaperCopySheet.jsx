import { useTranslation } from 'react-i18next';

import FileField from '../../../../components/files/FileField';
import FormSheet from '../../../../components/modals/FormSheet';
import { attachPaperCopy } from '../../../../lib/staffDomiciliation';
import { REQUIRED } from '../../../../utils/rules';
import { useContractForm } from './useContractForm';

const PaperCopySheet = ({ file, onClose }) => {
  const { t } = useTranslation();
  const form = useContractForm(file, REQUIRED);
  return (
    <FormSheet
      title={t('domiciliation.paper.title')}
      subtitle={file.legal_name}
      form={form}
      perform={({ contract }, write) => attachPaperCopy(file, contract, write)}
      done={t('domiciliation.paper.attached')}
      onClose={onClose}
    >
      {(save) => (
        <FileField
          form={form}
          name="contract"
          label={t('domiciliation.paper.copy')}
          uploading={save.busy}
        />
      )}
    </FormSheet>
  );
};

export default PaperCopySheet;
