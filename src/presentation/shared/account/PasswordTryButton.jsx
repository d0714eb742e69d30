import { useTranslation } from 'react-i18next';

import ActionButton from '../../../components/buttons/ActionButton';
import Stack from '../../../components/layout/Stack';
import IconText from '../../../components/text/IconText';
import LockNotice from './LockNotice';

const WARN_FROM_TRIES_LEFT = 2;

/** The button of an action that checks a password: warns of the lockout, then counts it down. */
const PasswordTryButton = ({ action, ...props }) => {
  const { t } = useTranslation();
  const { tries_left: triesLeft, locked_seconds: seconds } = action.error?.details ?? {};
  const isLocked = seconds > 0;
  return (
    <Stack gap="sm">
      {isLocked && <LockNotice seconds={seconds} />}
      <ActionButton action={isLocked ? { ...action, error: null } : action} {...props} />
      {!isLocked && triesLeft <= WARN_FROM_TRIES_LEFT && (
        <IconText icon="warning" color="warning">
          {t('auth.lock.triesLeft', { count: triesLeft })}
        </IconText>
      )}
    </Stack>
  );
};

export default PasswordTryButton;
