import { Modal } from 'react-native';

import { WideContext } from '../layout/useIsWide';
import { useLayer } from './layers';

/** In a browser, Modal traps the focus and answers Escape. */
const Layer = ({ label, onClose, children }) => (
  <Modal transparent aria-label={label} aria-hidden={useLayer()} onRequestClose={onClose}>
    <WideContext value={false}>{children}</WideContext>
  </Modal>
);

export default Layer;
