import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import Columns from '../../../components/layout/Columns';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import QueryView from '../../../components/lists/QueryView';
import { useStaffEvent } from '../../../lib/staffPopup';
import CoverCard from '../../shared/popup/CoverCard';
import EventNotes from '../../shared/popup/EventNotes';
import CancelEventSheet from './components/CancelEventSheet';
import DeleteEventDialog from './components/DeleteEventDialog';
import EventActions from './components/EventActions';
import EventMenu from './components/EventMenu';
import EventOverview from './components/EventOverview';
import EventSheet from './components/EventSheet';
import NoteSheet from './components/NoteSheet';
import PostponeSheet from './components/PostponeSheet';
import PublishBar from './components/PublishBar';
import RefundsBar from './components/RefundsBar';

const StaffEventScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const query = useStaffEvent(eventId, { live: false });
  const [opened, setOpened] = useState(null);
  const event = query.data?.event;
  const modal = { event, onClose: () => setOpened(null) };

  return (
    <Screen
      title={t('popup.manage.event')}
      action={
        event && (
          <IconButton
            icon="create-outline"
            label={t('popup.manage.edit')}
            onPress={() => setOpened('edit')}
          />
        )
      }
    >
      <QueryView query={query}>
        {(page) => (
          <>
            <ScrollBody usesWidth query={query}>
              <Columns>
                <CoverCard event={event}>
                  <EventOverview event={event} />
                </CoverCard>
                <>
                  <EventMenu page={page} />
                  <EventActions page={page} onOpen={setOpened} />
                  <EventNotes title={t('popup.notes.sent')} notes={page.notes} />
                </>
              </Columns>
            </ScrollBody>
            <PublishBar
              event={event}
              onDrawMap={() => navigation.navigate('StaffMap', { eventId })}
            />
            {page.refunds_owed && <RefundsBar refunds={page.refunds_owed} />}
          </>
        )}
      </QueryView>
      {opened === 'edit' && <EventSheet hasFixedDates={!query.data.can_delete} {...modal} />}
      {opened === 'note' && <NoteSheet {...modal} />}
      {opened === 'postpone' && <PostponeSheet {...modal} />}
      {opened === 'cancelEvent' && <CancelEventSheet {...modal} />}
      {opened === 'deleteEvent' && <DeleteEventDialog {...modal} />}
    </Screen>
  );
};

export default StaffEventScreen;
