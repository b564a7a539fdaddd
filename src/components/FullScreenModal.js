import { Modal } from 'react-native';

/** Covers the app, system bars included, while it is mounted. `label` is its accessible name. */
export function FullScreenModal({ label, onClose, children }) {
  return (
    <Modal
      aria-label={label}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
