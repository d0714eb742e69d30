import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import Notice from '../../../components/feedback/Notice';
import BottomBar from '../../../components/layout/BottomBar';
import { useHasDraft } from '../../../lib/core/drafts';
import { isPending, useWriteState } from '../../../lib/core/writeStore';
import { carryDraftOver, replyDraftKey } from './messageForm';

/** Takes the composer's place: the client starts afresh, and staff can reopen. */
const ClosedBar = ({ thread, onManage }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const key = replyDraftKey(thread);
  const isSent = isPending(useWriteState(key));
  const hasDraft = useHasDraft(key) && !isSent;
  const startAnother = () => {
    if (!isSent) carryDraftOver(thread);
    navigation.replace('NewThread', { subject: thread.subject });
  };

  return (
    <BottomBar>
      <Notice
        role="status"
        tone={hasDraft ? 'warning' : 'neutral'}
        icon="lock-closed"
        title={t('messages.thread.closed')}
        text={hasDraft && t('messages.thread.draftKept')}
      />
      {thread.is_mine ? (
        <Button icon="create-outline" label={t('messages.new.title')} onPress={startAnother} />
      ) : (
        <Button variant="secondary" label={t('messages.manage.changeStatus')} onPress={onManage} />
      )}
    </BottomBar>
  );
};

export default ClosedBar;
