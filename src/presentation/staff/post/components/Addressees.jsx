import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import QueryList from '../../../../components/lists/QueryList';
import { useAddressees } from '../../../../lib/staffPost';
import HandOverDialog from '../../../shared/post/HandOverDialog';
import AddresseeCard from './AddresseeCard';

const Addressees = ({ search, onChoose }) => {
  const { t } = useTranslation();
  const [visitor, setVisitor] = useState(null);
  return (
    <>
      <QueryList
        query={useAddressees(search)}
        renderItem={(file) => (
          <AddresseeCard
            file={file}
            onChoose={() => onChoose(file)}
            onHandOver={() => setVisitor(file)}
          />
        )}
        empty={{
          icon: 'search',
          tone: 'lagoon',
          title: t('post.noMatch.title'),
          text: t('post.noMatch.text'),
        }}
      />
      {visitor && <HandOverDialog company={visitor} onClose={() => setVisitor(null)} />}
    </>
  );
};

export default Addressees;
