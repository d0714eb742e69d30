import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import SearchBar from '../../../components/inputs/SearchBar';
import SegmentedTabs from '../../../components/inputs/SegmentedTabs';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import { useRoster } from '../../../lib/staffMarket';
import { matchesSearch } from '../../../utils/search';
import RosterCard from './components/RosterCard';
import RosterExportSheet from './components/RosterExportSheet';

const FILTERS = {
  all: () => true,
  expected: (entry) => entry.status === 'accepted' && !entry.has_arrived,
  unpaid: (entry) => entry.balance_cents > 0,
};

const StaffRosterScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const roster = useRoster(eventId);
  const [search, setSearch] = useState('');
  // Whoever is ticked stays in view, so that the list never shifts under a finger.
  const [{ filter, ticked }, setView] = useState({ filter: 'all', ticked: [] });
  const [isExporting, setExporting] = useState(false);
  const { event, items: all = [] } = roster.data ?? {};
  const items = all.filter(
    (entry) =>
      (FILTERS[filter](entry) || ticked.includes(entry.id)) &&
      matchesSearch(
        [entry.label, entry.brand_name, entry.category, entry.full_name, entry.phone],
        search,
      ),
  );
  const emptiness = all.length === 0 ? 'empty' : 'noMatch';

  return (
    <Screen
      title={t('popup.roster.title')}
      subtitle={event?.title}
      action={
        event && (
          <IconButton
            icon="share-outline"
            label={t('popup.roster.export')}
            onPress={() => setExporting(true)}
          />
        )
      }
      toolbar={
        all.length > 0 && (
          <>
            <SearchBar label={t('popup.roster.search')} onSearch={setSearch} />
            <SegmentedTabs
              options={Object.entries(FILTERS).map(([value, keeps]) => ({
                value,
                label: t(`popup.roster.filters.${value}`, { total: all.filter(keeps).length }),
              }))}
              value={filter}
              onChange={(value) => setView({ filter: value, ticked: [] })}
            />
          </>
        )
      }
    >
      <QueryList
        key={filter}
        query={{ ...roster, data: roster.data && { items } }}
        renderItem={(entry) => (
          <RosterCard
            entry={entry}
            onTick={() => setView({ filter, ticked: [...ticked, entry.id] })}
          />
        )}
        empty={{
          icon: 'clipboard-outline',
          tone: 'accent',
          title: t(`popup.roster.${emptiness}.title`),
          text: t(`popup.roster.${emptiness}.text`),
          action: all.length === 0 && {
            label: t('popup.applications.map'),
            onPress: () => navigation.replace('StaffMap', { eventId }),
          },
        }}
      />
      {isExporting && <RosterExportSheet event={event} onClose={() => setExporting(false)} />}
    </Screen>
  );
};

export default StaffRosterScreen;
