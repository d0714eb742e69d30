import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import QueryView from '../../../components/lists/QueryView';
import CountBadge from '../../../components/pills/CountBadge';
import Text from '../../../components/text/Text';
import { deleteEvent, useStaffEvent } from '../../../lib/staffPopup';
import ActionDialog from '../../shared/popup/ActionDialog';
import CoverCard from '../../shared/popup/CoverCard';
import EventOverview from './components/EventOverview';
import EventSheet from './components/EventSheet';
import PublishBar from './components/PublishBar';

const StaffEventScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const query = useStaffEvent(eventId, { live: false });
  const [modal, setModal] = useState(null);
  const closeModal = () => setModal(null);
  const openMap = () => navigation.navigate('StaffMap', { eventId });
  const event = query.data?.event;

  return (
    <Screen
      title={t('popup.manage.event')}
      action={
        event && (
          <IconButton
            icon="create-outline"
            label={t('popup.manage.edit')}
            onPress={() => setModal('edit')}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ pending_applications: pending, can_delete: canDelete }) => (
          <>
            <ScrollBody query={query}>
              <CoverCard event={event}>
                <EventOverview event={event} />
                {Boolean(event.description) && (
                  <Text color="secondary" numberOfLines={3}>
                    {event.description}
                  </Text>
                )}
              </CoverCard>
              <Menu>
                <MenuRow icon="map" tone="accent" label={t('popup.map.title')} onPress={openMap} />
                <MenuRow
                  icon="ticket"
                  tone="warning"
                  label={t('popup.queue.title')}
                  trailing={<CountBadge count={pending} />}
                  onPress={() =>
                    navigation.navigate('StaffApplications', { eventId, title: event.title })
                  }
                />
                {canDelete && (
                  <MenuRow
                    icon="trash"
                    tone="danger"
                    label={t('popup.deleteEvent.open')}
                    onPress={() => setModal('delete')}
                  />
                )}
              </Menu>
            </ScrollBody>
            <PublishBar event={event} onDrawMap={openMap} />
          </>
        )}
      </QueryView>
      {modal === 'edit' && <EventSheet event={event} onClose={closeModal} />}
      {modal === 'delete' && (
        <ActionDialog
          icon="trash-outline"
          words="popup.deleteEvent"
          values={{ event: event.title }}
          perform={() => deleteEvent(eventId)}
          onDone={() => navigation.popTo('StaffEvents')}
          onClose={closeModal}
        />
      )}
    </Screen>
  );
};

export default StaffEventScreen;
