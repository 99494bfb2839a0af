import { strings } from '../../i18n/strings';
import { formatDayAndTime } from '../../utils/format';
import { ConfirmDialog } from './ConfirmDialog';

export function DeleteShiftDialog({ shift, ...dialog }) {
  const { title, message } = strings.shift.confirmDelete;
  const which = `${shift.clientName ?? strings.noClient}, ${formatDayAndTime(shift.startAt)}`;
  return (
    <ConfirmDialog
      title={title}
      message={`${which}. ${message}`}
      label={strings.common.delete}
      {...dialog}
    />
  );
}
