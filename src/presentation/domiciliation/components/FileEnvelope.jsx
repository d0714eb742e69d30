import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import { showSuccess } from '../../../components/feedback/toast';
import { useViewer } from '../../../lib/home';
import FilePill from '../../shared/domiciliation/FilePill';
import { identityOf } from '../../shared/domiciliation/fileFacts';
import Envelope from './Envelope';

/** The centre's address is shown as the company's only while the company may use it. */
const FileEnvelope = ({ file }) => {
  const { t } = useTranslation();
  const centre = useViewer().data?.centre;
  const address = file.status === 'active' && centre?.address;
  const copy = async () => {
    await setStringAsync(`${file.legal_name}\n${address}`);
    showSuccess(t('domiciliation.addressCopied'));
  };

  return (
    <Envelope
      corner={<FilePill status={file.status} />}
      name={file.legal_name}
      address={address || identityOf(file)}
      action={
        Boolean(address) && (
          <IconButton
            variant="secondary"
            icon="copy-outline"
            label={t('domiciliation.copyAddress')}
            onPress={copy}
          />
        )
      }
    />
  );
};

export default FileEnvelope;
