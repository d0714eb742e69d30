import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import Banner from '../../../components/feedback/Banner';
import { colors } from '../../../constants/theme';

// The WebView's own way out asks `canOpenURL`, which says no to any app that ours has not declared.
const EVERY_ORIGIN = ['*'];
// 3-D Secure builds blank and inline frames.
const STAYS_INSIDE = /^(https?|about|blob|data):/i;
const NEVER_OPENS = /^(file|content|javascript):/i;

// Android's `intent://path#Intent;scheme=bank;end` stands for `bank://path`.
const appLinkOf = (url) =>
  url.replace(/^intent:([^#]*)#Intent;(?:.*;)?scheme=([^;]+);.*$/i, '$2:$1');

const ProcessorPage = ({ url, label, onLoad, onError }) => {
  const { t } = useTranslation();
  const [lacksApp, setLacksApp] = useState(false);

  const route = (request) => {
    if (STAYS_INSIDE.test(request.url)) return true;
    const link = appLinkOf(request.url);
    if (!NEVER_OPENS.test(link)) Linking.openURL(link).catch(() => setLacksApp(true));
    return false;
  };

  return (
    <>
      {lacksApp && <Banner icon="phone-portrait" title={t('invoices.pay.noBankApp')} />}
      <WebView
        aria-label={label}
        source={{ uri: url }}
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={route}
        incognito
        onLoad={onLoad}
        onError={onError}
        onRenderProcessGone={onError}
        onContentProcessDidTerminate={onError}
        style={styles.page}
      />
    </>
  );
};

const styles = StyleSheet.create({ page: { backgroundColor: colors.page } });

export default ProcessorPage;
