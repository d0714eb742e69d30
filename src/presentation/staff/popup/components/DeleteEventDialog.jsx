import { useNavigation } from '@react-navigation/native';

import { deleteEvent } from '../../../../lib/staffPopup';
import ActionDialog from '../../../shared/popup/ActionDialog';

const DeleteEventDialog = ({ event, onClose }) => {
  const navigation = useNavigation();
  return (
    <ActionDialog
      icon="trash-outline"
      words="popup.deleteEvent"
      values={{ event: event.title }}
      perform={() => deleteEvent(event.id)}
      onDone={() => navigation.popTo('StaffEvents')}
      onClose={onClose}
    />
  );
};

export default DeleteEventDialog;
