import { useTranslation } from 'react-i18next';

import Row from '../../../components/layout/Row';
import Tag from '../../../components/pills/Tag';
import Text from '../../../components/text/Text';
import FilePill from './FilePill';
import { standingOf } from './fileFacts';

/** A file's status, with what comes next for its `audience`: client or staff. */
const FileStanding = ({ file, audience }) => {
  const { t } = useTranslation();
  const standing = standingOf(file);
  return (
    <Row wrap gap="sm">
      <FilePill status={file.status} />
      <Text variant="caption" color="secondary">
        {t([`domiciliation.next.${audience}.${standing}`, `domiciliation.next.${standing}`], {
          step: file.steps_done + 1,
          at: file.status_at,
          day: file.ends_on ?? file.next_renewal,
        })}
      </Text>
      {file.waiting_mail > 0 && (
        <Tag
          icon="mail"
          tone="lagoon"
          label={t('domiciliation.mail.waitingCount', { count: file.waiting_mail })}
        />
      )}
    </Row>
  );
};

export default FileStanding;
