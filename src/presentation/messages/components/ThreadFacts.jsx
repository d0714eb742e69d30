import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import Row from '../../../components/layout/Row';
import Tag from '../../../components/pills/Tag';
import Text from '../../../components/text/Text';
import { lengthOf } from '../../../utils/rules';
import ThreadPill from '../../shared/messages/ThreadPill';
import TypeTag from '../../shared/messages/TypeTag';
import { readsByMail } from './messageForm';

// What the app bar's two lines are sure to hold on the smallest phone.
const TITLE_LENGTH = 30;

/** A thread's type and status, with the whole of a subject that the app bar may have cut. */
const ThreadFacts = ({ thread }) => {
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  return (
    <>
      <Row wrap gap="sm" justify="center">
        <TypeTag type={thread.type} />
        <ThreadPill status={thread.status} />
        {readsByMail(thread.client) && (
          <Tag icon="mail-outline" label={t('messages.thread.byMail')} />
        )}
        {lengthOf(thread.subject) > TITLE_LENGTH && (
          <IconButton
            variant="plain"
            icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
            label={t('messages.thread.wholeSubject')}
            aria-expanded={isUnfolded}
            onPress={() => setUnfolded(!isUnfolded)}
          />
        )}
      </Row>
      {isUnfolded && (
        <Text variant="strong" align="center" selectable>
          {thread.subject}
        </Text>
      )}
    </>
  );
};

export default ThreadFacts;
