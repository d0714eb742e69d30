import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import ColumnsSheet from './components/ColumnsSheet';
import Outcome from './components/Outcome';
import Preview from './components/Preview';
import Start from './components/Start';

const ImportScreen = () => {
  const { t } = useTranslation();
  const [{ source, isMatching, reading, report }, setState] = useState({});
  const change = (changes) => setState((state) => ({ ...state, ...changes }));

  return (
    <Screen title={t('import.title')} subtitle={reading && source.name}>
      {!reading && !report && (
        <Start onPick={(picked) => setState({ source: picked, isMatching: true })} />
      )}
      {reading && (
        <Preview
          key={reading.id}
          reading={reading}
          onMatch={() => change({ isMatching: true })}
          onRestart={() => setState({})}
          onDone={(outcome) => setState({ report: outcome })}
        />
      )}
      {report && <Outcome report={report} onRestart={() => setState({})} />}
      {isMatching && (
        <ColumnsSheet
          source={source}
          initialMatch={reading}
          onConfirm={(match) =>
            change({ isMatching: false, reading: { ...match, id: Date.now() } })
          }
          onClose={() => change({ isMatching: false })}
        />
      )}
    </Screen>
  );
};

export default ImportScreen;
