import { WebView } from 'react-native-webview';

// iOS shows PDFs by itself, also on versions too old for pdf.js.
const PdfView = ({ url, label, onState }) => (
  <WebView
    aria-label={label}
    source={{ uri: url }}
    incognito
    onLoad={() => onState('shown')}
    onError={() => onState('failed')}
    onContentProcessDidTerminate={() => onState('failed')}
    onHttpError={() => onState('failed')}
  />
);

export default PdfView;
