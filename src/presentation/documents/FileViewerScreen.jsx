import { useTranslation } from 'react-i18next';

import ActionButton from '../../components/buttons/ActionButton';
import FileView from '../../components/files/FileView';
import BottomBar from '../../components/layout/BottomBar';
import Screen from '../../components/layout/Screen';
import { useAction } from '../../lib/core/useAction';
import { shareStoredFile } from '../../lib/files/storage';

const FileViewerScreen = ({ route }) => {
  const { t } = useTranslation();
  const { fileKey, name } = route.params;
  const share = useAction(() => shareStoredFile({ fileKey, name }), { refresh: false });

  return (
    <Screen
      title={name}
      footer={
        <BottomBar>
          <ActionButton
            action={share}
            variant="secondary"
            icon="share-outline"
            label={t('files.viewer.share')}
          />
        </BottomBar>
      }
    >
      <FileView key={fileKey} fileKey={fileKey} label={name} />
    </Screen>
  );
};

export default FileViewerScreen;
