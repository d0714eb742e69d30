import { useTranslation } from 'react-i18next';

import Card from '../../components/cards/Card';
import EmptyState from '../../components/feedback/EmptyState';
import ScrollBody from '../../components/layout/ScrollBody';
import Text from '../../components/text/Text';
import { missingSettings } from '../../constants/settings';

const MissingSettingsScreen = () => {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState
        icon="options-outline"
        title={t('common.settings.title')}
        text={t('common.settings.text')}
      >
        <Card stripe="warning">
          {missingSettings.map((name) => (
            <Text key={name} variant="pill" selectable>
              {name}
            </Text>
          ))}
        </Card>
        <Text variant="caption" color="hint" align="center">
          {t('common.settings.hint')}
        </Text>
      </EmptyState>
    </ScrollBody>
  );
};

export default MissingSettingsScreen;
