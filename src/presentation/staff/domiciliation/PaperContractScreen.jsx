import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import QueryView from '../../../components/lists/QueryView';
import { useDomiciliation } from '../../../lib/domiciliation';
import { useClient } from '../../../lib/staffClients';
import PaperContractForm from './components/PaperContractForm';

/** Enters a contract signed on paper, for `userId` if given, or corrects that of `fileId`. */
const PaperContractScreen = ({ route }) => {
  const { t } = useTranslation();
  const { fileId, userId } = route.params ?? {};
  const file = useDomiciliation(fileId);
  const client = useClient(userId, { enabled: Boolean(userId) });

  return (
    <Screen
      title={t(fileId ? 'domiciliation.paper.correct' : 'import.byHand.label')}
      subtitle={file.data?.legal_name}
    >
      {fileId && (
        <QueryView query={file}>{(stored) => <PaperContractForm file={stored} />}</QueryView>
      )}
      {userId && (
        <QueryView query={client}>{(chosen) => <PaperContractForm client={chosen} />}</QueryView>
      )}
      {!fileId && !userId && <PaperContractForm />}
    </Screen>
  );
};

export default PaperContractScreen;
