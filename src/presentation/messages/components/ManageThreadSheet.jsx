import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import Button from '../../../components/buttons/Button';
import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import Sheet from '../../../components/modals/Sheet';
import { useClosingAction } from '../../../components/modals/useClosingAction';
import { colors } from '../../../constants/theme';
import { setThreadStatus, THREAD_STATUSES } from '../../../lib/messages';
import { statusLook } from '../../shared/messages/threadLooks';

const ManageThreadSheet = ({ thread, latest, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client } = thread;
  // Fixed on opening: the thread refreshes behind the sheet, and rows must not move under a thumb.
  const [choices] = useState(THREAD_STATUSES.filter((status) => status !== thread.status));
  const [seenPosition] = useState(latest?.position);

  const change = useClosingAction(
    (status, write) => setThreadStatus({ threadId: thread.id, status, seenPosition }, write),
    {
      key: `thread-status:${thread.id}`,
      label: t('messages.manage.changeStatus'),
      done: ({ status }) => t(`messages.manage.${status}.done`),
      onClose,
    },
  );
  const hasNews = change.error?.code === 'thread_has_news';
  const openClient = () => {
    onClose();
    navigation.navigate('StaffClient', { userId: client.id });
  };

  return (
    <Sheet title={t('messages.manage.title')} onClose={onClose}>
      <ErrorNotice error={change.error} />
      {hasNews && <Button label={t('messages.manage.readNews')} onPress={onClose} />}
      <Menu title={t('messages.manage.changeStatus')}>
        {choices.map((status) => (
          <MenuRow
            key={status}
            label={t(`messages.manage.${status}.action`)}
            detail={t(`messages.manage.${status}.effect`)}
            trailing={
              change.busy &&
              change.input === status && <ActivityIndicator aria-hidden color={colors.primary} />
            }
            disabled={change.offline || change.busy || hasNews}
            onPress={() => change.run(status)}
            {...statusLook(status)}
          />
        ))}
      </Menu>
      <Menu title={t('messages.manage.client')}>
        <MenuRow
          icon="person"
          label={client.full_name}
          detail={client.company_name ?? client.email}
          onPress={openClient}
        />
      </Menu>
    </Sheet>
  );
};

export default ManageThreadSheet;
