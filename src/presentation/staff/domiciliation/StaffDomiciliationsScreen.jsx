import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import SearchBar from '../../../components/inputs/SearchBar';
import SegmentedTabs from '../../../components/inputs/SegmentedTabs';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import { useDomiciliationQueue } from '../../../lib/domiciliation';
import FileCard from '../../shared/domiciliation/FileCard';
import LogMailSheet from './components/LogMailSheet';

const QUEUES = ['todo', 'signing', 'running', 'closed'];

const StaffDomiciliationsScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const queue = QUEUES.find((name) => name === route.params?.queue) ?? 'todo';
  const [search, setSearch] = useState('');
  const [addressee, setAddressee] = useState(null);
  const files = useDomiciliationQueue(queue, search);
  const isClosed = files.data?.is_on_sale === false;
  const emptiness = (search && 'search') || (isClosed && 'noPrices') || queue;

  return (
    <Screen
      title={t('domiciliation.title')}
      toolbar={
        <>
          <SegmentedTabs
            options={QUEUES.map((value) => ({ value, label: t(`domiciliation.queues.${value}`) }))}
            value={queue}
            onChange={(value) => navigation.setParams({ queue: value })}
          />
          <SearchBar label={t('domiciliation.search')} onSearch={setSearch} />
        </>
      }
    >
      <QueryList
        key={queue}
        query={files}
        renderItem={(file) => (
          <FileCard
            file={file}
            audience="staff"
            onPress={() => navigation.navigate('StaffDomiciliation', { fileId: file.id })}
          >
            {file.can_log_mail && (
              <Button
                small
                variant="secondary"
                icon="mail-outline"
                label={t('domiciliation.logging.action')}
                onPress={() => setAddressee(file)}
              />
            )}
          </FileCard>
        )}
        empty={{
          icon: search ? 'search' : 'business-outline',
          tone: 'lagoon',
          title: t(`domiciliation.emptyQueue.${emptiness}.title`),
          text: t(`domiciliation.emptyQueue.${emptiness}.text`),
          action: emptiness === 'noPrices' && {
            label: t('domiciliation.emptyQueue.noPrices.action'),
            onPress: () => navigation.navigate('StaffSettings'),
          },
        }}
      />
      {addressee && <LogMailSheet file={addressee} onClose={() => setAddressee(null)} />}
    </Screen>
  );
};

export default StaffDomiciliationsScreen;
