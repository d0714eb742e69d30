import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import QueryList from '../../../../components/lists/QueryList';
import { useAddressees } from '../../../../lib/staffPost';
import FileCard from '../../../shared/domiciliation/FileCard';
import HandOverDialog from '../../../shared/post/HandOverDialog';

const Addressees = ({ search, onChoose }) => {
  const { t } = useTranslation();
  const [visitor, setVisitor] = useState(null);
  return (
    <>
      <QueryList
        query={useAddressees(search)}
        renderItem={(file) => (
          <FileCard file={file} audience="staff" onPress={() => onChoose(file)}>
            {file.waiting_ids.length > 0 && (
              <Button
                small
                variant="secondary"
                icon="file-tray-full-outline"
                label={t('post.handOver.action', { total: file.waiting_ids.length })}
                onPress={() => setVisitor(file)}
              />
            )}
          </FileCard>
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
