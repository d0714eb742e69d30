import { useEffect, useRef, useState } from 'react';

import { pointViewerAt } from './pointViewerAt';

const PdfView = ({ url, label, onState }) => {
  const frame = useRef(null);
  const [html, setHtml] = useState(null);

  useEffect(() => {
    // The page weighs 2 MB, so a browser downloads it only for its first PDF.
    import('./pdfViewer.generated.json').then(
      (viewer) => setHtml(pointViewerAt(viewer, url)),
      () => onState('failed'),
    );
    const listen = (event) => event.source === frame.current?.contentWindow && onState(event.data);
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [url, onState]);

  return (
    html && (
      <iframe ref={frame} title={label} sandbox="allow-scripts" srcDoc={html} style={frameStyle} />
    )
  );
};

const frameStyle = { flex: 1, minHeight: 0, border: 0 };

export default PdfView;
