const ProcessorPage = ({ url, label, onLoad }) => (
  <iframe
    title={label}
    src={url}
    allow="payment"
    sandbox="allow-forms allow-popups allow-same-origin allow-scripts"
    onLoad={onLoad}
    style={frameStyle}
  />
);

const frameStyle = { flex: 1, minHeight: 0, border: 0 };

export default ProcessorPage;
