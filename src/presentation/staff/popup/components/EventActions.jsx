import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import { deleteEvent } from '../../../../lib/staffPopup';
import ActionDialog from '../../../shared/popup/ActionDialog';
import CancelEventSheet from './CancelEventSheet';
import NoteSheet from './NoteSheet';
import PostponeSheet from './PostponeSheet';

const LOOKS = {
  note: { icon: 'megaphone', tone: 'accent' },
  postpone: { icon: 'calendar', tone: 'warning' },
  cancelEvent: { icon: 'close-circle', tone: 'danger' },
  deleteEvent: { icon: 'trash', tone: 'danger' },
};

// An event that nobody is in is simply edited or deleted.
const actionsFor = ({ can_delete: isEmpty, can_change: canChange }) => {
  if (isEmpty) return ['deleteEvent'];
  return canChange ? ['note', 'postpone', 'cancelEvent'] : ['note'];
};

/** What staff can do to a whole market. */
const EventActions = ({ page }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [opened, setOpened] = useState(null);
  const { event } = page;
  const close = () => setOpened(null);

  return (
    <>
      <Menu>
        {actionsFor(page).map((name) => (
          <MenuRow
            key={name}
            {...LOOKS[name]}
            label={t(`popup.${name}.open`)}
            onPress={() => setOpened(name)}
          />
        ))}
      </Menu>
      {opened === 'note' && <NoteSheet event={event} onClose={close} />}
      {opened === 'postpone' && <PostponeSheet event={event} onClose={close} />}
      {opened === 'cancelEvent' && <CancelEventSheet event={event} onClose={close} />}
      {opened === 'deleteEvent' && (
        <ActionDialog
          icon="trash-outline"
          words="popup.deleteEvent"
          values={{ event: event.title }}
          perform={() => deleteEvent(event.id)}
          onDone={() => navigation.popTo('StaffEvents')}
          onClose={close}
        />
      )}
    </>
  );
};

export default EventActions;
