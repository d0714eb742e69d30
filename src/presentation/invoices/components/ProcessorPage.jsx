import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { colors } from '../../../constants/theme';

// 3-D Secure builds blank frames. Any other scheme, such as a banking app's, opens outside.
const ORIGINS = ['https://*', 'http://*', 'about:*'];

const ProcessorPage = ({ url, label, onLoad, onError }) => (
  <WebView
    aria-label={label}
    source={{ uri: url }}
    originWhitelist={ORIGINS}
    incognito
    onLoad={onLoad}
    onError={onError}
    onRenderProcessGone={onError}
    onContentProcessDidTerminate={onError}
    style={styles.page}
  />
);

const styles = StyleSheet.create({ page: { backgroundColor: colors.page } });

export default ProcessorPage;
