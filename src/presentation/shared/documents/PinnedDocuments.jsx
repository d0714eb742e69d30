import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import { expiryText, typeLook, typeName } from './documentLooks';
import { useOpenDocument } from './useOpenDocument';

/** The documents of a submission, as they were when it was made. */
const PinnedDocuments = ({ title, items }) => {
  const open = useOpenDocument();
  return (
    items.length > 0 && (
      <Menu title={title}>
        {items.map((item, index) => (
          <MenuRow
            key={index}
            {...typeLook(item.type)}
            label={item.name}
            detail={[typeName(item.type), expiryText(item)].filter(Boolean).join(' · ')}
            onPress={() => open(item)}
          />
        ))}
      </Menu>
    )
  );
};

export default PinnedDocuments;
