import { useTranslation } from 'react-i18next';

import { mayBeDone } from '../../lib/core/errors';
import ActionButton from '../buttons/ActionButton';
import Button from '../buttons/Button';
import OfflineBanner from '../feedback/OfflineBanner';
import Dialog from './Dialog';
import { useClosingAction } from './useClosingAction';

/**
 * Asks before it calls `perform(write)`, and stays open with its error if that fails. A write that
 * creates something needs the `form` that it belongs to, or else a `writeKey`.
 */
const ConfirmDialog = ({
  icon,
  tone = 'danger',
  title,
  text,
  confirmLabel,
  cancelLabel,
  perform,
  writeKey,
  onClose,
  children,
  ...options
}) => {
  const { t } = useTranslation();
  const action = useClosingAction((_input, write) => perform(write), {
    key: writeKey,
    label: confirmLabel,
    onClose,
    ...options,
  });
  // Once the write has left, backing out can no longer stop it.
  const close = () => {
    if (!action.busy) onClose();
  };

  return (
    <Dialog
      icon={icon}
      tone={tone}
      title={title}
      text={text}
      onClose={close}
      buttons={
        <>
          <ActionButton
            action={action}
            label={confirmLabel}
            variant={tone === 'danger' ? 'destructive' : 'primary'}
          />
          <Button
            variant="neutral"
            label={
              mayBeDone(action.error) ? t('common.close') : (cancelLabel ?? t('common.notNow'))
            }
            disabled={action.busy}
            onPress={close}
          />
        </>
      }
    >
      {children}
      <OfflineBanner />
    </Dialog>
  );
};

export default ConfirmDialog;
