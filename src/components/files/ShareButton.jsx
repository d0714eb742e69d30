import { useTranslation } from 'react-i18next';

import { useAction } from '../../lib/core/useAction';
import { shareStoredFile } from '../../lib/files/storage';
import ActionButton from '../buttons/ActionButton';

/** Hands a file of the private bucket to another app. */
const ShareButton = ({ fileKey, name, onShared }) => {
  const { t } = useTranslation();
  const share = useAction(() => shareStoredFile({ fileKey, name }), {
    refresh: false,
    onSuccess: onShared,
  });
  return (
    <ActionButton
      action={share}
      variant="secondary"
      icon="share-outline"
      label={t('files.viewer.share')}
    />
  );
};

export default ShareButton;
