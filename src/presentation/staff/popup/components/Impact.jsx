import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Touchable from '../../../../components/buttons/Touchable';
import Card from '../../../../components/cards/Card';
import InfoRow from '../../../../components/cards/InfoRow';
import Notice from '../../../../components/feedback/Notice';
import Divider from '../../../../components/layout/Divider';
import Stack from '../../../../components/layout/Stack';
import QueryPlaceholder from '../../../../components/lists/QueryPlaceholder';
import Text from '../../../../components/text/Text';
import { useRoster } from '../../../../lib/staffMarket';
import { formatMoney } from '../../../../utils/format';

/** Who a change to a whole market touches, and how much money. `paidLabel` says what becomes of it. */
const Impact = ({ eventId, paidLabel }) => {
  const { t } = useTranslation();
  const roster = useRoster(eventId);
  const [showsAll, setShowsAll] = useState(false);
  if (!roster.data) return <QueryPlaceholder query={roster} cards={1} />;

  const { items, waiting } = roster.data;
  const count = (status) => items.filter((entry) => entry.status === status).length;
  const total = (field) => formatMoney(items.reduce((sum, entry) => sum + (entry[field] ?? 0), 0));
  const people = { accepted: count('accepted'), pending: count('pending'), waiting };
  const unreachable = items.filter(({ email }) => !email).length;

  return (
    <Card>
      <Stack gap="xs">
        {Object.entries(people).map(
          ([who, value]) =>
            value > 0 && <InfoRow key={who} label={t(`popup.impact.${who}`)} value={value} />,
        )}
        <InfoRow label={t('popup.impact.invoiced')} value={total('total_ttc_cents')} />
        <InfoRow label={paidLabel} value={total('paid_cents')} />
      </Stack>
      {items.length > 0 && (
        <Touchable aria-expanded={showsAll} onPress={() => setShowsAll(!showsAll)}>
          <Stack gap="sm">
            <Divider />
            <Text variant="caption" color="secondary" numberOfLines={showsAll ? undefined : 2}>
              {items.map((entry) => entry.brand_name).join(' · ')}
            </Text>
            <Text variant="label" color="primary">
              {t(showsAll ? 'popup.impact.less' : 'popup.impact.all')}
            </Text>
          </Stack>
        </Touchable>
      )}
      {unreachable > 0 && (
        <Notice
          tone="warning"
          icon="call"
          text={t('popup.impact.noEmail', { count: unreachable })}
        />
      )}
    </Card>
  );
};

export default Impact;
