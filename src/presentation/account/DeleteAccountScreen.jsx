import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/buttons/Button';
import BottomBar from '../../components/layout/BottomBar';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import QueryView from '../../components/lists/QueryView';
import { useDeletionPreview } from '../../lib/account';
import DataKinds from './components/DataKinds';
import DeleteAccountSheet from './components/DeleteAccountSheet';
import DeletionBlockers from './components/DeletionBlockers';
import DeletionLosses from './components/DeletionLosses';

const DeleteAccountScreen = () => {
  const { t } = useTranslation();
  const query = useDeletionPreview();
  const [confirming, setConfirming] = useState(false);
  const canDelete = query.data?.blockers.length === 0;

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        canDelete && (
          <BottomBar>
            <Button
              variant="danger"
              icon="trash-outline"
              label={t('account.deletion.action')}
              onPress={() => setConfirming(true)}
            />
          </BottomBar>
        )
      }
    >
      <QueryView query={query}>
        {(preview) => (
          <ScrollBody query={query} tabIndex={0}>
            <DeletionBlockers blockers={preview.blockers} />
            <DeletionLosses preview={preview} />
            <DataKinds />
          </ScrollBody>
        )}
      </QueryView>
      {confirming && (
        <DeleteAccountSheet preview={query.data} onClose={() => setConfirming(false)} />
      )}
    </Screen>
  );
};

export default DeleteAccountScreen;
