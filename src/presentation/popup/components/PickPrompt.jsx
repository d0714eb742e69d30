import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { formatFreeSpots } from '../../shared/popup/wording';

const PickPrompt = ({ event, onList }) => {
  const { t } = useTranslation();
  return (
    <Row>
      <Stack gap="xxs" fill>
        <Text variant="cardTitle">{formatFreeSpots(event)}</Text>
        <Text variant="caption" color="secondary">
          {t('popup.bar.pick')}
        </Text>
      </Stack>
      <IconButton variant="secondary" icon="list" label={t('popup.list.open')} onPress={onList} />
    </Row>
  );
};

export default PickPrompt;
