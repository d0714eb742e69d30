import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import EmptyState from '../../../components/feedback/EmptyState';
import Sheet from '../../../components/modals/Sheet';
import { colors } from '../../../constants/theme';
import ProcessorPage from './ProcessorPage';

/** The processor serves the page, so no card number ever passes through the app. */
const PaymentSheet = ({ payment: { sheetUrl, closeSheet }, subtitle }) => {
  const { t } = useTranslation();
  const [state, setState] = useState('loading');
  const title = t('invoices.pay.sheet');

  return (
    <Sheet tall title={title} subtitle={subtitle} onClose={closeSheet}>
      {state === 'failed' ? (
        <EmptyState
          icon="card-outline"
          tone="danger"
          title={t('common.loadFailed')}
          text={t('errors.processor_unavailable')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: () => setState('loading') }}
        />
      ) : (
        <ProcessorPage
          url={sheetUrl}
          label={title}
          // Android reports a load even for a page that has just failed.
          onLoad={() => setState((now) => (now === 'loading' ? 'shown' : now))}
          onError={() => setState('failed')}
        />
      )}
      {state === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
          style={styles.spinner}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

export default PaymentSheet;
