import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import { DOCUMENT_LOOKS } from './documentLooks';
import { useOpenDocument } from './useOpenDocument';

/** The documents of a submission, as they were when it was made. */
const PinnedDocuments = ({ title, items }) => {
  const { t } = useTranslation();
  const open = useOpenDocument();
  const describe = ({ type, expiry, expires_on: day }) =>
    [t(`documents.types.${type}`), expiry && t(`documents.expiry.${expiry}`, { day })]
      .filter(Boolean)
      .join(' · ');

  return (
    items.length > 0 && (
      <Menu title={title}>
        {items.map((item) => (
          <MenuRow
            key={item.id}
            {...DOCUMENT_LOOKS[item.type]}
            label={item.name}
            detail={describe(item)}
            onPress={() => open(item)}
          />
        ))}
      </Menu>
    )
  );
};

export default PinnedDocuments;
