import { AppDialog, inPortal } from './AppDialog';

export const ConfirmDialog = inPortal(({ label, tone = 'red', onConfirm, onClose, ...text }) => {
  const confirm = () => {
    onClose();
    onConfirm();
  };
  const { cancelLabel, ...words } = text;
  return (
    <AppDialog
      {...words}
      cancel={{ onPress: onClose, ...(cancelLabel && { label: cancelLabel }) }}
      confirm={onConfirm && { label, tone, onPress: confirm }}
    />
  );
});
