import { Modal } from 'react-native';

import { useLayer } from './layers';

/** In a browser, Modal traps the focus and answers Escape. */
const Layer = ({ label, onClose, children }) => (
  <Modal transparent aria-label={label} aria-hidden={useLayer()} onRequestClose={onClose}>
    {children}
  </Modal>
);

export default Layer;
