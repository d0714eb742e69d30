import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SearchBar from '../../../components/inputs/SearchBar';
import Screen from '../../../components/layout/Screen';
import LogPostSheet from '../../shared/post/LogPostSheet';
import Addressees from './components/Addressees';
import TodaysPost from './components/TodaysPost';

/** The morning's post: a search, the company, the kind, and the search is ready for the next. */
const PostScreen = () => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [addressee, setAddressee] = useState(null);
  const [loggedCount, setLoggedCount] = useState(0);
  const goToNext = () => {
    setSearch('');
    setLoggedCount(loggedCount + 1);
  };

  return (
    <Screen
      title={t('post.title')}
      toolbar={
        <SearchBar
          key={loggedCount}
          label={t('post.search')}
          autoFocus={loggedCount > 0}
          onSearch={setSearch}
        />
      }
    >
      {search ? <Addressees search={search} onChoose={setAddressee} /> : <TodaysPost />}
      {addressee && (
        <LogPostSheet
          file={addressee}
          inBatch
          onDone={goToNext}
          onClose={() => setAddressee(null)}
        />
      )}
    </Screen>
  );
};

export default PostScreen;
