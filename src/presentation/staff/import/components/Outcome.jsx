import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../../components/feedback/EmptyState';
import Notice from '../../../../components/feedback/Notice';
import ScrollBody from '../../../../components/layout/ScrollBody';
import InvitationsCard from './InvitationsCard';

const LINES_NAMED = 30;

const Outcome = ({ report: { clients, contracts, items }, onRestart }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lines = items.filter((item) => item.status === 'fault').map((item) => item.line);
  const named = lines.slice(0, LINES_NAMED).join(', ') + (lines.length > LINES_NAMED ? '…' : '');
  const [label, ...place] =
    contracts > 0
      ? [t('import.done.contracts'), 'StaffDomiciliations', { queue: 'running' }]
      : [t('import.done.clients'), 'StaffClients'];

  return (
    <ScrollBody>
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t('import.done.title')}
        text={t('import.done.text', { counts: t('import.counts.both', { clients, contracts }) })}
        action={{ label, onPress: () => navigation.navigate(...place) }}
        alternative={{ variant: 'link', label: t('import.done.another'), onPress: onRestart }}
      />
      {lines.length > 0 && (
        <Notice
          tone="warning"
          title={t('import.done.leftOut', { count: lines.length, lines: named })}
          text={t('import.preview.leftOutHint')}
        />
      )}
      <InvitationsCard />
    </ScrollBody>
  );
};

export default Outcome;
