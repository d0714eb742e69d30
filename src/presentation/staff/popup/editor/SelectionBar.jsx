import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import IconButton from '../../../../components/buttons/IconButton';
import BottomBar from '../../../../components/layout/BottomBar';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import Text from '../../../../components/text/Text';
import { removeSpots } from '../../../../lib/staffMap';
import ActionDialog from '../../../shared/popup/ActionDialog';
import { formatLabels } from '../../../shared/popup/wording';
import BlockSheet from '../components/BlockSheet';
import UnblockDialog from '../components/UnblockDialog';
import SpotSheet from './SpotSheet';
import SpotsSheet from './SpotsSheet';

const SelectionBar = ({ eventId, spots, onClear }) => {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(null);
  const modal = { onDone: onClear, onClose: () => setOpened(null) };
  const blocking = spots.every(({ status }) => status === 'blocked') ? 'unblock' : 'block';
  const values = { count: spots.length, labels: formatLabels(spots) };

  return (
    <BottomBar>
      <Row gap="sm">
        <Stack gap="xxs" fill>
          <Text variant="cardTitle">{t('popup.editor.selected', values)}</Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {values.labels}
          </Text>
        </Stack>
        <IconButton
          variant="plain"
          icon="close"
          label={t('popup.editor.deselect')}
          onPress={onClear}
        />
      </Row>
      <Row gap="sm">
        <Button small fill label={t('common.edit')} onPress={() => setOpened('edit')} />
        <Button
          small
          fill
          variant="neutral"
          label={t(`popup.${blocking}.open`)}
          onPress={() => setOpened(blocking)}
        />
        <IconButton
          variant="danger"
          icon="trash-outline"
          label={t('popup.remove.open')}
          onPress={() => setOpened('remove')}
        />
      </Row>
      {opened === 'edit' && spots.length === 1 && (
        <SpotSheet eventId={eventId} spot={spots[0]} {...modal} />
      )}
      {opened === 'edit' && spots.length > 1 && (
        <SpotsSheet eventId={eventId} spots={spots} {...modal} />
      )}
      {opened === 'block' && <BlockSheet eventId={eventId} spots={spots} {...modal} />}
      {opened === 'unblock' && <UnblockDialog eventId={eventId} spots={spots} {...modal} />}
      {opened === 'remove' && (
        <ActionDialog
          icon="trash-outline"
          words="popup.remove"
          values={values}
          perform={() => removeSpots(eventId, spots)}
          {...modal}
        />
      )}
    </BottomBar>
  );
};

export default SelectionBar;
