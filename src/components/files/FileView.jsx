import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { useFileLink } from '../../lib/files/storage';
import EmptyState from '../feedback/EmptyState';
import QueryView from '../lists/QueryView';
import PdfView from './PdfView';
import ZoomableImage from './ZoomableImage';

/** Fills its parent with a PDF or a picture from the private bucket. */
const FileView = ({ fileKey, label }) => {
  const { t } = useTranslation();
  const link = useFileLink(fileKey);
  const [state, setState] = useState('loading');

  const retry = async () => {
    await link.refetch();
    setState('loading');
  };

  if (state === 'failed') {
    return (
      <EmptyState
        icon="document-outline"
        tone="danger"
        title={t('files.viewer.failed')}
        text={t('files.viewer.failedHint')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: retry }}
      />
    );
  }
  const Viewer = fileKey.endsWith('.pdf') ? PdfView : ZoomableImage;
  return (
    <QueryView query={link}>
      {(url) => (
        <View style={styles.stage}>
          <Viewer url={url} label={label} onState={setState} />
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
