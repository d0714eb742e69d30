import { useTranslation } from 'react-i18next';

import { showSuccess } from '../../../components/feedback/toast';
import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import { giveNotice, useFileAction, withdrawNotice } from '../../../lib/domiciliation';

const CHANGES = {
  give: { perform: giveNotice, icon: 'exit-outline', tone: 'danger' },
  withdraw: { perform: withdrawNotice, icon: 'arrow-undo-outline', tone: 'lagoon' },
};

const NoticeDialog = ({ file, change, onClose }) => {
  const { t } = useTranslation();
  const { perform, ...look } = CHANGES[change];
  const action = useFileAction(
    () => perform(file.id),
    ({ ends_on: day }) => {
      showSuccess(t(`domiciliation.notice.${change}.done`, { day }));
      onClose();
    },
  );
  return (
    <ConfirmDialog
      {...look}
      title={t(`domiciliation.notice.${change}.title`)}
      text={t(`domiciliation.notice.${change}.text`, { day: file.notice_ends_on })}
      confirmLabel={t(`domiciliation.notice.${change}.confirm`)}
      action={action}
      onClose={onClose}
    />
  );
};

export default NoticeDialog;
