import { useTranslation } from 'react-i18next';

import Row from '../../../components/layout/Row';
import Tag from '../../../components/pills/Tag';
import Text from '../../../components/text/Text';
import FilePill from './FilePill';

/** A file's status, with what comes next for its `audience`: client or staff. */
const FileStanding = ({ file, audience }) => {
  const { t } = useTranslation();
  const standing = file.ends_on && file.status !== 'ended' ? 'leaving' : file.status;
  return (
    <Row wrap gap="sm">
      <FilePill status={file.status} />
      <Text variant="caption" color="secondary">
        {t([`domiciliation.next.${audience}.${standing}`, `domiciliation.next.${standing}`], {
          step: file.steps_done + 1,
          at: file.status_at,
          day: file.ends_on ?? file.next_renewal,
          defaultValue: '',
        })}
      </Text>
      {audience === 'staff' && file.is_resubmission && (
        <Tag icon="refresh" tone="primary" label={t('domiciliation.resubmission.title')} />
      )}
      {file.is_id_expired && (
        <Tag icon="id-card" tone="warning" label={t('domiciliation.identity.tag')} />
      )}
      {file.waiting_mail > 0 && (
        <Tag
          icon="mail"
          tone="lagoon"
          label={t('post.waitingCount', { count: file.waiting_mail })}
        />
      )}
    </Row>
  );
};

export default FileStanding;
