import { useTranslation } from 'react-i18next';

import { useOnline } from '../../lib/core/connection';
import { errorMessage, isRefusal } from '../../lib/core/errors';
import EmptyState from '../feedback/EmptyState';
import Skeleton from '../feedback/Skeleton';

/** What stands in for a query that has nothing to show: offline, failed or still loading. */
const QueryPlaceholder = ({ query, cards }) => {
  const { t } = useTranslation();
  if (!useOnline()) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offline.noCopy')}
        text={t('common.offline.noCopyHint')}
      />
    );
  }
  if (!query.error) return <Skeleton cards={cards} />;
  const mayPass = !isRefusal(query.error) || query.error.code === 'rate_limited';
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      text={errorMessage(query.error)}
      action={mayPass && { label: t('common.retry'), icon: 'refresh', onPress: query.refetch }}
    />
  );
};

export default QueryPlaceholder;
