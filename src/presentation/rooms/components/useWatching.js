import { useTranslation } from 'react-i18next';

import { useAction } from '../../../lib/core/useAction';
import { setWatching } from '../../../lib/rooms';

export const useWatching = () => {
  const { t } = useTranslation();
  return useAction(setWatching, {
    label: t('rooms.watch.ask'),
    done: (_result, { isWatched }) =>
      isWatched ? [t('rooms.watch.started'), t('rooms.watch.how')] : t('rooms.watch.stopped'),
  });
};
