import { useTranslation } from 'react-i18next';

import Notice from '../../components/feedback/Notice';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import IconBadge from '../../components/pills/IconBadge';
import LegalLinks from '../../components/text/LegalLinks';
import Text from '../../components/text/Text';
import { useViewer } from '../../lib/home';
import DataKinds from './components/DataKinds';

const YourDataScreen = () => {
  const { t } = useTranslation();
  const viewer = useViewer();
  return (
    <Screen title={t('account.data.title')}>
      <ScrollBody tabIndex={0}>
        <Row align="flex-start">
          <IconBadge icon="shield-checkmark" tone="success" size="lg" />
          <Text color="secondary" fill>
            {t('account.data.intro')}
          </Text>
        </Row>
        <DataKinds />
        <Notice title={t('account.data.rights.title')} text={t('account.data.rights.text')} />
        <LegalLinks centre={viewer.data?.centre} />
      </ScrollBody>
    </Screen>
  );
};

export default YourDataScreen;
