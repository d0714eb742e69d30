import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/feedback/EmptyState';
import ScrollBody from '../../components/layout/ScrollBody';

const CrashScreen = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('common.crash.title')}
        text={t('common.crash.text')}
        action={{
          label: t('common.crash.action'),
          icon: 'arrow-back',
          onPress: resetErrorBoundary,
        }}
      />
    </ScrollBody>
  );
};

export default CrashScreen;
