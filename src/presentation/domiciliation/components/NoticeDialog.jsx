import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import { giveNotice, useShowFile, withdrawNotice } from '../../../lib/domiciliation';

const CHANGES = {
  give: { perform: giveNotice, icon: 'exit-outline', tone: 'danger' },
  withdraw: { perform: withdrawNotice, icon: 'arrow-undo-outline', tone: 'lagoon' },
};

const NoticeDialog = ({ file, change, onClose }) => {
  const { t } = useTranslation();
  const showFile = useShowFile();
  const { perform, ...look } = CHANGES[change];
  return (
    <ConfirmDialog
      {...look}
      title={t(`domiciliation.notice.${change}.title`)}
      text={t(`domiciliation.notice.${change}.text`, { day: file.notice_ends_on })}
      confirmLabel={t(`domiciliation.notice.${change}.confirm`)}
      perform={() => perform(file.id)}
      done={(changed) => t(`domiciliation.notice.${change}.done`, { day: changed.ends_on })}
      onDone={showFile}
      onClose={onClose}
    />
  );
};

export default NoticeDialog;
