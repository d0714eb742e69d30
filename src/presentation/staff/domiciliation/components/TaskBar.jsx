import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import BottomBar from '../../../../components/layout/BottomBar';
import Row from '../../../../components/layout/Row';

/** What staff can do next with a file. */
const TaskBar = ({ file, onChoose }) => {
  const { t } = useTranslation();
  if (!file.can_decide && !file.can_activate && !file.can_log_mail) return null;

  return (
    <BottomBar>
      {file.can_decide && (
        <Row wrap gap="sm">
          <Button
            fill
            variant="danger"
            label={t('domiciliation.reject.action')}
            onPress={() => onChoose('reject')}
          />
          <Button
            fill
            variant={file.status === 'approved' ? 'secondary' : 'primary'}
            label={t([
              `domiciliation.approve.${file.status}.action`,
              'domiciliation.approve.submitted.action',
            ])}
            onPress={() => onChoose('approve')}
          />
        </Row>
      )}
      {file.can_activate && (
        <Button
          icon="flash-outline"
          label={t('domiciliation.activate.action')}
          onPress={() => onChoose('activate')}
        />
      )}
      {file.can_log_mail && (
        <Button icon="mail-outline" label={t('post.log.action')} onPress={() => onChoose('post')} />
      )}
    </BottomBar>
  );
};

export default TaskBar;
