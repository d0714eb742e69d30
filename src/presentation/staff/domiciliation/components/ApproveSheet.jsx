import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mixed, object } from 'yup';

import ActionButton from '../../../../components/buttons/ActionButton';
import Notice from '../../../../components/feedback/Notice';
import { showSuccess } from '../../../../components/feedback/toast';
import FileField from '../../../../components/files/FileField';
import Sheet from '../../../../components/modals/Sheet';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { approveFile, useFileAction } from '../../../../lib/domiciliation';
import { message } from '../../../../utils/rules';

const schema = object({ contract: mixed().required(message('domiciliation.approve.required')) });

/** Approves a file with its contract, or replaces a contract that is not signed yet. */
const ApproveSheet = ({ file, onClose }) => {
  const { t } = useTranslation();
  // The wording follows the status that the sheet opened on.
  const [status] = useState(file.status);
  const form = useSchemaForm(schema, { contract: null }, `domiciliation-contract:${file.id}`);
  const approve = useFileAction(
    ({ contract }) => approveFile(file, contract),
    () => {
      form.discardDraft();
      showSuccess(t('domiciliation.approve.done'));
      onClose();
    },
  );

  return (
    <Sheet
      title={t(`domiciliation.approve.${status}.title`)}
      subtitle={file.legal_name}
      onClose={onClose}
      footer={
        <ActionButton
          action={approve}
          label={t('domiciliation.approve.confirm')}
          onPress={form.handleSubmit(approve.run)}
        />
      }
    >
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
          t(`domiciliation.plan.${file.plan}.title`),
          t('common.price.ht', { amount: file.price.ht_cents }),
        ].join(' · ')}
        text={t('domiciliation.approve.reminder')}
      />
    </Sheet>
  );
};

export default ApproveSheet;
