import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/feedback/Notice';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { useCountdown } from '../../../lib/core/useCountdown';
import { formatCountdown } from '../../../utils/format';

const LockNotice = ({ seconds }) => {
  const { t } = useTranslation();
  const [deadline] = useState(() => Date.now() + seconds * 1000);
  const secondsLeft = useCountdown(deadline);
  const title = t(secondsLeft > 0 ? 'errors.account_locked' : 'auth.lock.over');
  useAnnouncement(title);

  return secondsLeft > 0 ? (
    <Notice
      role="timer"
      tone="danger"
      icon="lock-closed"
      title={title}
      text={t('auth.lock.timeLeft', { time: formatCountdown(secondsLeft) })}
    />
  ) : (
    <Notice role="status" icon="lock-open" title={title} />
  );
};

export default LockNotice;
