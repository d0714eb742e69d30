import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { formatFreeSpots } from '../../shared/popup/wording';

const PickPrompt = ({ event, lapsedHold, onList }) => {
  const { t } = useTranslation();
  const hasFreeSpots = event.free_spots > 0;
  const lapse = lapsedHold && t('popup.hold.lapsed', { label: lapsedHold.label });
  useAnnouncement(lapse);

  return (
    <Row>
      <Stack gap="xxs" fill>
        <Text variant="cardTitle" color={lapse ? 'warning' : 'text'}>
          {lapse ?? formatFreeSpots(event)}
        </Text>
        <Text variant="caption" color="secondary">
          {t(hasFreeSpots ? 'popup.bar.pick' : 'popup.bar.full')}
        </Text>
      </Stack>
      {hasFreeSpots && (
        <IconButton variant="secondary" icon="list" label={t('popup.list.open')} onPress={onList} />
      )}
    </Row>
  );
};

export default PickPrompt;
