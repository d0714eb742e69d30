import { useTranslation } from 'react-i18next';

import Button from '../../components/buttons/Button';
import BottomBar from '../../components/layout/BottomBar';
import Screen from '../../components/layout/Screen';
import QueryList from '../../components/lists/QueryList';
import QueryView from '../../components/lists/QueryView';
import { useDomiciliations } from '../../lib/domiciliation';
import FileCard from '../shared/domiciliation/FileCard';
import Welcome from './components/Welcome';
import { nextStepOf, STEPS } from './steps/steps';

const DomiciliationsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const files = useDomiciliations();
  const { items, plans } = files.data ?? {};
  const start = () => navigation.navigate(STEPS[0].route);
  const open = (file) =>
    navigation.navigate(file.status === 'draft' ? nextStepOf(file).route : 'Domiciliation', {
      fileId: file.id,
    });

  return (
    <Screen
      title={t('domiciliation.title')}
      footer={
        items?.length > 0 &&
        plans.length > 0 && (
          <BottomBar>
            <Button
              variant="secondary"
              icon="add"
              label={t('domiciliation.another')}
              onPress={start}
            />
          </BottomBar>
        )
      }
    >
      {items?.length === 0 ? (
        <QueryView query={files}>{() => <Welcome query={files} onStart={start} />}</QueryView>
      ) : (
        <QueryList
          query={files}
          renderItem={(file) => (
            <FileCard file={file} audience="client" onPress={() => open(file)} />
          )}
        />
      )}
    </Screen>
  );
};

export default DomiciliationsScreen;
