import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import BottomBar from '../../../../components/layout/BottomBar';
import Row from '../../../../components/layout/Row';
import ReasonSheet from '../../../../components/modals/ReasonSheet';
import { acceptApplication, cancelAllocation, rejectApplication } from '../../../../lib/staffPopup';
import ActionDialog from '../../../shared/popup/ActionDialog';

const WITH_REASON = { reject: rejectApplication, cancel: cancelAllocation };

const DecisionBar = ({ application }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [decision, setDecision] = useState(null);
  const close = () => setDecision(null);
  const { id, status, standing, spot } = application;
  const values = { brand: application.brand_name, label: spot.label, total: spot.ttc_cents };
  const opening = (name) => ({ label: t(`popup.${name}.open`), onPress: () => setDecision(name) });
  const goToNext = ({ next_id: applicationId }) => {
    if (applicationId) navigation.replace('StaffApplication', { applicationId });
  };

  return (
    <>
      {status === 'pending' && (
        <BottomBar>
          <Row gap="sm">
            <Button fill variant="danger" {...opening('reject')} />
            {standing === 'pending' && <Button fill icon="checkmark" {...opening('accept')} />}
          </Row>
        </BottomBar>
      )}
      {status === 'accepted' && (
        <BottomBar>
          <Button small variant="danger" {...opening('cancel')} />
        </BottomBar>
      )}
      {decision === 'accept' && (
        <ActionDialog
          icon="storefront-outline"
          tone="success"
          words="popup.accept"
          values={values}
          perform={() => acceptApplication(id)}
          onDone={goToNext}
          onClose={close}
        />
      )}
      {decision in WITH_REASON && (
        <ReasonSheet
          title={t(`popup.${decision}.title`)}
          subtitle={application.brand_name}
          consequence={t(`popup.${decision}.text`, values)}
          confirmLabel={t(`popup.${decision}.confirm`)}
          draftKey={`${decision}-application:${id}`}
          perform={(reason) => WITH_REASON[decision](id, reason)}
          done={t(`popup.${decision}.done`)}
          onDone={decision === 'reject' ? goToNext : undefined}
          onClose={close}
        />
      )}
    </>
  );
};

export default DecisionBar;
