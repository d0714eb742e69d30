import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../../components/buttons/IconButton';
import Screen from '../../../../components/layout/Screen';
import QueryView from '../../../../components/lists/QueryView';
import { useDomiciliation } from '../../../../lib/domiciliation';
import BackToFile from '../../components/BackToFile';
import DeleteFileDialog from '../../components/DeleteFileDialog';
import StepBar from './StepBar';

/** The frame of a step. `children` gets the file, which the first step may not have yet. */
const StepScreen = ({ children }) => {
  const { t } = useTranslation();
  const fileId = useRoute().params?.fileId;
  const query = useDomiciliation(fileId);
  const [isDeleting, setDeleting] = useState(false);

  return (
    <Screen
      title={t('domiciliation.title')}
      subtitle={query.data?.legal_name}
      toolbar={<StepBar />}
      action={
        query.data?.can_edit && (
          <IconButton
            icon="trash-outline"
            label={t('domiciliation.deletion.action')}
            onPress={() => setDeleting(true)}
          />
        )
      }
    >
      {fileId ? (
        <QueryView query={query}>
          {(file) => (file.can_edit ? children(file) : <BackToFile fileId={fileId} />)}
        </QueryView>
      ) : (
        children()
      )}
      {isDeleting && <DeleteFileDialog file={query.data} onClose={() => setDeleting(false)} />}
    </Screen>
  );
};

export default StepScreen;
