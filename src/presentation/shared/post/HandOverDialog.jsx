import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import { handOverPost } from '../../../lib/staffPost';

const HandOverDialog = ({ company, onClose }) => {
  const { t } = useTranslation();
  // An item that a colleague logs meanwhile is not in the hands of whoever confirms.
  const [shown] = useState(company);
  const count = shown.waiting_ids.length;
  return (
    <ConfirmDialog
      icon="file-tray-full-outline"
      tone="lagoon"
      title={t('post.handOver.title', { count })}
      text={t('post.handOver.text', { name: shown.legal_name })}
      confirmLabel={t('post.handOver.confirm')}
      perform={(write) => handOverPost(shown, write)}
      done={t('post.handOver.done', { count })}
      onClose={onClose}
    />
  );
};

export default HandOverDialog;
