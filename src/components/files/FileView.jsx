import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { useFileLink } from '../../lib/files/storage';
import Button from '../buttons/Button';
import EmptyState from '../feedback/EmptyState';
import ScrollBody from '../layout/ScrollBody';
import Stack from '../layout/Stack';
import QueryView from '../lists/QueryView';
import PdfView from './PdfView';
import ShareButton from './ShareButton';
import ZoomableImage from './ZoomableImage';

/**
 * Fills its parent with a PDF or a picture from the private bucket. `onState` hears loading, shown
 * or failed, and shared once a file that failed has gone to another app.
 */
const FileView = ({ fileKey, label, onState }) => {
  const { t } = useTranslation();
  const link = useFileLink(fileKey);
  const [state, setState] = useState('loading');

  const report = (next) => {
    setState(next);
    onState?.(next);
  };
  const retry = async () => {
    await link.refetch();
    report('loading');
  };

  if (state === 'failed') {
    return (
      <ScrollBody>
        <EmptyState
          icon="document-outline"
          tone="danger"
          title={t('files.viewer.failed')}
          text={t('files.viewer.failedHint')}
        >
          <Stack gap="sm">
            <Button icon="refresh" label={t('common.retry')} onPress={retry} />
            <ShareButton fileKey={fileKey} name={label} onShared={() => onState?.('shared')} />
          </Stack>
        </EmptyState>
      </ScrollBody>
    );
  }
  const Viewer = fileKey.endsWith('.pdf') ? PdfView : ZoomableImage;
  return (
    <QueryView query={link}>
      {(url) => (
        <View style={styles.stage}>
          <Viewer url={url} label={label} onState={report} />
          {state === 'loading' && (
            <ActivityIndicator
              size="large"
              aria-label={t('common.loading')}
              color={colors.primary}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      )}
    </QueryView>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.lineStrong },
});

export default FileView;
