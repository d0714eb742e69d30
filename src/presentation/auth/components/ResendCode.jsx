import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../components/buttons/ActionButton';
import { showSuccess } from '../../../components/feedback/toast';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { useAction } from '../../../lib/core/useAction';
import { useCountdown } from '../../../lib/core/useCountdown';
import { formatCountdown } from '../../../utils/format';

// Auth's `max_frequency` in supabase/config.toml.
const WAIT_MS = 60_000;

const nextChance = () => Date.now() + WAIT_MS;

const ResendCode = ({ send }) => {
  const { t } = useTranslation();
  const [allowedAt, setAllowedAt] = useState(nextChance);
  const secondsLeft = useCountdown(allowedAt);
  const resend = useAction(send, {
    refresh: false,
    onSuccess: () => {
      setAllowedAt(nextChance());
      showSuccess(t('auth.code.resent'), t('auth.code.resentHint'));
    },
  });

  return (
    <Stack gap="sm">
      <Text variant="caption" color="hint" align="center">
        {t('auth.code.nothing')}
      </Text>
      {secondsLeft > 0 ? (
        <Text variant="label" color="secondary" align="center" role="timer">
          {t('auth.code.resendIn', { time: formatCountdown(secondsLeft) })}
        </Text>
      ) : (
        <ActionButton action={resend} variant="secondary" small label={t('auth.code.resend')} />
      )}
    </Stack>
  );
};

export default ResendCode;
