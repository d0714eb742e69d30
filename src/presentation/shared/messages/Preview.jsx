import { useTranslation } from 'react-i18next';

import Row from '../../../components/layout/Row';
import Icon from '../../../components/text/Icon';
import Text from '../../../components/text/Text';

/** The start of a thread's last message, behind its `author` when that is the reader's own side. */
const Preview = ({ message, author, unread }) => {
  const { t } = useTranslation();
  const text = message?.preview.replace(/\s+/g, ' ') ?? '';
  return (
    <Row gap="xs" align="flex-start" fill>
      {message?.has_attachments && <Icon name="attach" size="sm" color="hint" />}
      <Text variant="caption" color={unread ? 'text' : 'hint'} numberOfLines={2} fill>
        {author ? t('messages.preview', { author, text }) : text}
      </Text>
    </Row>
  );
};

export default Preview;
