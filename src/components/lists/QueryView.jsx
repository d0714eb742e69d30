import { useTranslation } from 'react-i18next';

import { useOnline } from '../../lib/core/connection';
import { isRefusal } from '../../lib/core/errors';
import Button from '../buttons/Button';
import Banner from '../feedback/Banner';
import ScrollBody from '../layout/ScrollBody';
import QueryPlaceholder from './QueryPlaceholder';

/** Fills a Screen with `children(data)`. When a refresh fails, the saved copy stays under a banner. */
const QueryView = ({ query, children }) => {
  const { t } = useTranslation();
  const online = useOnline();

  if (query.data === undefined || isRefusal(query.error)) {
    return (
      <ScrollBody>
        <QueryPlaceholder query={query} />
      </ScrollBody>
    );
  }
  return (
    <>
      {online && Boolean(query.error) && (
        <Banner
          icon="time"
          title={t('common.savedCopy')}
          action={
            <Button
              variant="link"
              label={t('common.retry')}
              onPress={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
            />
          }
        />
      )}
      {children(query.data)}
    </>
  );
};

export default QueryView;
