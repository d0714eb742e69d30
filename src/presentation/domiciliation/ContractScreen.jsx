import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/buttons/Button';
import Notice from '../../components/feedback/Notice';
import FileView from '../../components/files/FileView';
import BottomBar from '../../components/layout/BottomBar';
import Screen from '../../components/layout/Screen';
import QueryView from '../../components/lists/QueryView';
import { useDomiciliation } from '../../lib/domiciliation';
import BackToFile from './components/BackToFile';
import SignSheet from './components/SignSheet';

const Contract = ({ file }) => {
  const { t } = useTranslation();
  // A refresh never swaps the contract under its reader: they sign the one that they opened.
  const [opened, setOpened] = useState(file);
  const [isSigning, setSigning] = useState(false);
  const [viewing, setViewing] = useState('loading');
  const isReadable = ['shown', 'shared'].includes(viewing);
  const isReplaced = opened.contract_sha256 !== file.contract_sha256;
  const openNew = () => {
    setSigning(false);
    setViewing('loading');
    setOpened(file);
  };

  return (
    <>
      <FileView
        key={opened.contract_pdf_key}
        fileKey={opened.contract_pdf_key}
        label={t('domiciliation.papers.contract.label')}
        onState={setViewing}
      />
      <BottomBar>
        {isReplaced ? (
          <>
            <Notice role="alert" tone="warning" title={t('errors.contract_replaced')} />
            <Button icon="refresh" label={t('domiciliation.signing.openNew')} onPress={openNew} />
          </>
        ) : (
          <Button
            icon="create-outline"
            label={t('domiciliation.signing.start')}
            disabled={!isReadable}
            onPress={() => setSigning(true)}
          />
        )}
      </BottomBar>
      {isSigning && isReadable && !isReplaced && (
        <SignSheet file={opened} onClose={() => setSigning(false)} />
      )}
    </>
  );
};

const ContractScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useDomiciliation(route.params.fileId);
  return (
    <Screen title={t('domiciliation.papers.contract.label')} subtitle={query.data?.legal_name}>
      <QueryView query={query}>
        {(file) => (file.can_sign ? <Contract file={file} /> : <BackToFile fileId={file.id} />)}
      </QueryView>
    </Screen>
  );
};

export default ContractScreen;
