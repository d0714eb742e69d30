import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/feedback/EmptyState';
import ScrollBody from '../../components/layout/ScrollBody';
import { openUpdate } from '../../lib/openUpdate';

const UpdateScreen = () => {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState
        icon="arrow-up-circle-outline"
        title={t('home.update.title')}
        text={t('home.update.text')}
        action={{ label: t('home.update.action'), icon: 'download-outline', onPress: openUpdate }}
      />
    </ScrollBody>
  );
};

export default UpdateScreen;
