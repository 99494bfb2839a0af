import { PlainDialog } from './AppDialog';

export function ConfirmDialog({ label, tone = 'red', cancelLabel, onConfirm, onClose, ...words }) {
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <PlainDialog
      {...words}
      cancel={{ onPress: onClose, ...(cancelLabel && { label: cancelLabel }) }}
      confirm={onConfirm && { label, tone, onPress: confirm }}
    />
  );
}
