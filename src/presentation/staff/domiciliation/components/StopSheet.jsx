import { useTranslation } from 'react-i18next';

import ReasonSheet from '../../../../components/modals/ReasonSheet';
import { endFile, rejectFile } from '../../../../lib/staffDomiciliation';

const TASKS = { reject: rejectFile, end: endFile };

/** Rejects a file or ends its contract, with a reason that the client reads. */
const StopSheet = ({ file, task, onClose }) => {
  const { t } = useTranslation();
  return (
    <ReasonSheet
      title={t(`domiciliation.${task}.title`)}
      subtitle={file.legal_name}
      consequence={t(`domiciliation.${task}.consequence`)}
      confirmLabel={t(`domiciliation.${task}.confirm`)}
      draftKey={`domiciliation-${task}:${file.id}`}
      perform={(reason, write) => TASKS[task](file.id, reason, write)}
      done={t(`domiciliation.${task}.done`)}
      onClose={onClose}
    />
  );
};

export default StopSheet;
