import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import DeleteFileDialog from './DeleteFileDialog';
import NoticeDialog from './NoticeDialog';

const ManageMenu = ({ file }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const write = () =>
    navigation.navigate('NewThread', {
      subject: t('domiciliation.subject', { name: file.legal_name }),
    });

  return (
    <>
      <Menu>
        <MenuRow icon="chatbubbles-outline" label={t('domiciliation.write')} onPress={write} />
        {file.can_give_notice && (
          <MenuRow
            icon="exit-outline"
            tone="danger"
            label={t('domiciliation.notice.give.action')}
            onPress={() => setDialog('give')}
          />
        )}
        {file.can_withdraw_notice && (
          <MenuRow
            icon="arrow-undo-outline"
            tone="lagoon"
            label={t('domiciliation.notice.withdraw.action')}
            onPress={() => setDialog('withdraw')}
          />
        )}
        {file.can_delete && (
          <MenuRow
            icon="trash-outline"
            tone="danger"
            label={t('domiciliation.deletion.action')}
            onPress={() => setDialog('delete')}
          />
        )}
      </Menu>
      {dialog === 'delete' ? (
        <DeleteFileDialog file={file} onClose={close} />
      ) : (
        dialog && <NoticeDialog file={file} change={dialog} onClose={close} />
      )}
    </>
  );
};

export default ManageMenu;
