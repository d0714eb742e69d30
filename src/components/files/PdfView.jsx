import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { colors } from '../../constants/theme';
import viewer from './pdfViewer.generated.json';
import { pointViewerAt } from './pointViewerAt';

/** Tells `onState` when the PDF is `shown` or has `failed`. */
const PdfView = ({ url, label, onState }) => (
  <WebView
    aria-label={label}
    source={useMemo(() => ({ html: pointViewerAt(viewer, url) }), [url])}
    originWhitelist={['*']}
    onMessage={({ nativeEvent }) => onState(nativeEvent.data)}
    onError={() => onState('failed')}
    onRenderProcessGone={() => onState('failed')}
    style={styles.view}
  />
);

const styles = StyleSheet.create({ view: { backgroundColor: colors.clear } });

export default PdfView;
