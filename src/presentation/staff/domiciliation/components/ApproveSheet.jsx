import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '../../../../components/feedback/Notice';
import FileField from '../../../../components/files/FileField';
import FormSheet from '../../../../components/modals/FormSheet';
import { approveFile } from '../../../../lib/staffDomiciliation';
import { message } from '../../../../utils/rules';
import { planWord } from '../../../shared/domiciliation/fileFacts';
import { useContractForm } from './useContractForm';

/** Approves a file with its contract, or replaces a contract that is not signed yet. */
const ApproveSheet = ({ file, onClose }) => {
  const { t } = useTranslation();
  // The wording follows the status that the sheet opened on.
  const [status] = useState(file.status === 'approved' ? 'approved' : 'submitted');
  const form = useContractForm(file, message('domiciliation.approve.required'));

  return (
    <FormSheet
      title={t(`domiciliation.approve.${status}.title`)}
      subtitle={file.legal_name}
      onClose={onClose}
      form={form}
      perform={({ contract }, write) => approveFile(file, contract, write)}
      submitLabel={t('domiciliation.approve.confirm')}
      done={t('domiciliation.approve.done')}
    >
      {(approve) => (
        <>
          <FileField
            form={form}
            name="contract"
            pdfOnly
            label={t('domiciliation.papers.contract.label')}
            hint={t('domiciliation.approve.hint')}
            uploading={approve.busy}
            onPick={approve.reset}
          />
          <Notice
            tone="lagoon"
            title={[
              planWord(file.plan, 'title'),
              t('common.price.ht', { amount: file.price.ht_cents }),
            ].join(' · ')}
            text={t('domiciliation.approve.reminder')}
          />
        </>
      )}
    </FormSheet>
  );
};

export default ApproveSheet;
