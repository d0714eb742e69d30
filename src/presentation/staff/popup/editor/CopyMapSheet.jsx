import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import QueryList from '../../../../components/lists/QueryList';
import Sheet from '../../../../components/modals/Sheet';
import { copySpots } from '../../../../lib/staffMap';
import { useStaffEvents } from '../../../../lib/staffPopup';
import ActionDialog from '../../../shared/popup/ActionDialog';
import { formatEventDates } from '../../../shared/popup/wording';
import ReplaceWarning from './ReplaceWarning';

const CopyMapSheet = ({ event, onClose }) => {
  const { t } = useTranslation();
  const events = useStaffEvents('all');
  const [source, setSource] = useState(null);
  const items = events.data?.items.filter(
    (other) => other.id !== event.id && other.total_spots > 0,
  );

  return (
    <Sheet tall title={t('popup.copy.open')} subtitle={t('popup.copy.choose')} onClose={onClose}>
      <QueryList
        query={{ ...events, data: items && { items } }}
        renderItem={(other) => (
          <Menu>
            <MenuRow
              icon="map"
              tone="accent"
              label={other.title}
              detail={`${formatEventDates(other)} · ${t('popup.copy.spots', { count: other.total_spots })}`}
              onPress={() => setSource(other)}
            />
          </Menu>
        )}
        empty={{
          icon: 'map-outline',
          tone: 'accent',
          title: t('popup.copy.empty.title'),
          text: t('popup.copy.empty.text'),
        }}
      />
      {source && (
        <ActionDialog
          icon="copy-outline"
          tone="accent"
          words="popup.copy"
          values={{ event: source.title }}
          perform={() => copySpots(event.id, source.id)}
          onDone={onClose}
          onClose={() => setSource(null)}
        >
          <ReplaceWarning event={event} />
        </ActionDialog>
      )}
    </Sheet>
  );
};

export default CopyMapSheet;
