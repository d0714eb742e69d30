import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import IconButton from '../../../components/buttons/IconButton';
import SearchBar from '../../../components/inputs/SearchBar';
import SegmentedTabs from '../../../components/inputs/SegmentedTabs';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import { useDomiciliationQueue } from '../../../lib/staffDomiciliation';
import FileCard from '../../shared/domiciliation/FileCard';
import LogPostSheet from '../../shared/post/LogPostSheet';

const QUEUES = ['todo', 'signing', 'running', 'closed'];
const WAYS_OUT = { noPrices: 'StaffSettings', running: 'StaffImport' };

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
      action={
        <IconButton
          icon="add"
          label={t('import.byHand.label')}
          onPress={() => navigation.navigate('StaffContract')}
        />
      }
      toolbar={
        <>
          <SearchBar label={t('domiciliation.search')} onSearch={setSearch} />
          {!search && (
            <SegmentedTabs
              options={QUEUES.map((value) => ({
                value,
                label: t(`domiciliation.queues.${value}`),
              }))}
              value={queue}
              onChange={(value) => navigation.setParams({ queue: value })}
            />
          )}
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
                label={t('post.log.action')}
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
          action: WAYS_OUT[emptiness] && {
            label: t(`domiciliation.emptyQueue.${emptiness}.action`),
            onPress: () => navigation.navigate(WAYS_OUT[emptiness]),
          },
        }}
      />
      {addressee && <LogPostSheet file={addressee} onClose={() => setAddressee(null)} />}
    </Screen>
  );
};

export default StaffDomiciliationsScreen;
