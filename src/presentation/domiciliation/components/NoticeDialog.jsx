import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import { giveNotice, withdrawNotice } from '../../../lib/domiciliation';

const CHANGES = {
  give: { perform: giveNotice, icon: 'exit-outline', tone: 'danger' },
  withdraw: { perform: withdrawNotice, icon: 'arrow-undo-outline', tone: 'lagoon' },
};

const NoticeDialog = ({ file, change, onClose }) => {
  const { t } = useTranslation();
  const { perform, ...look } = CHANGES[change];
  return (
    <ConfirmDialog
      {...look}
      title={t(`domiciliation.notice.${change}.title`)}
      text={t(`domiciliation.notice.${change}.text`, { day: file.notice_ends_on })}
      confirmLabel={t(`domiciliation.notice.${change}.confirm`)}
      perform={(write) => perform(file.id, write)}
      done={(changed) => t(`domiciliation.notice.${change}.done`, { day: changed.ends_on })}
      onClose={onClose}
    />
  );
};

export default NoticeDialog;
