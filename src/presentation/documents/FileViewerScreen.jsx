import { useState } from 'react';

import FileView from '../../components/files/FileView';
import ShareButton from '../../components/files/ShareButton';
import BottomBar from '../../components/layout/BottomBar';
import Screen from '../../components/layout/Screen';

const FileViewerScreen = ({ route }) => {
  const { fileKey, name } = route.params;
  const [state, setState] = useState('loading');

  // A file that cannot be shown offers to share itself.
  const footer = ['loading', 'shown'].includes(state) && (
    <BottomBar>
      <ShareButton fileKey={fileKey} name={name} />
    </BottomBar>
  );
  return (
    <Screen title={name} footer={footer}>
      <FileView key={fileKey} fileKey={fileKey} label={name} onState={setState} />
    </Screen>
  );
};

export default FileViewerScreen;
