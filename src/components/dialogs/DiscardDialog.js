import { strings } from '../../i18n/strings';
import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({ onDiscard, onClose }) {
  const { title, message, keep, discard } = strings.unsaved;
  return (
    <ConfirmDialog
      {...{ title, message, onClose }}
      label={discard}
      cancelLabel={keep}
      onConfirm={onDiscard}
    />
  );
}
