import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import { typeName } from '../../shared/documents/documentLooks';
import { formatDocumentFault } from '../../shared/popup/wording';

/** Whether a document is of `type` and valid through the event's last day. */
export const serves = (event, type) => (item) =>
  item.type === type && !(item.expires_on && item.expires_on < event.end_date);

/** Each type that the event requires. One that the `attached` documents lack leads to `onMend`. */
const Checklist = ({ event, documents, attached, onMend }) => {
  const { t } = useTranslation();
  const rowFor = (type) => {
    const good = attached.find(serves(event, type));
    if (good) return { icon: 'checkmark-circle', tone: 'success', detail: good.name };
    const unticked = documents.find(serves(event, type));
    const outdated = documents.find((item) => item.type === type);
    return {
      icon: 'alert-circle',
      tone: 'warning',
      detail: unticked ? t('popup.required.attach', unticked) : formatDocumentFault(outdated ?? {}),
      onPress: () => onMend(type, unticked),
    };
  };
  return (
    <Menu>
      {event.required_documents.map((type) => (
        <MenuRow key={type} label={typeName(type)} {...rowFor(type)} />
      ))}
    </Menu>
  );
};

export default Checklist;
