import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';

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
const EventActions = ({ page, onOpen }) => {
  const { t } = useTranslation();
  return (
    <Menu>
      {actionsFor(page).map((name) => (
        <MenuRow
          key={name}
          {...LOOKS[name]}
          label={t(`popup.${name}.open`)}
          onPress={() => onOpen(name)}
        />
      ))}
    </Menu>
  );
};

export default EventActions;
