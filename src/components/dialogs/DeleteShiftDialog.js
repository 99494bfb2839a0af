import { strings } from '../../i18n/strings';
import { timesIn } from '../format';
import { ConfirmDialog } from './ConfirmDialog';

export function DeleteShiftDialog({ shift, ...dialog }) {
  const { title, message } = strings.shift.confirmDelete;
  const which = `${shift.clientName ?? strings.noClient}, ${timesIn(shift.zone).dayAndTime(shift.startAt)}`;
  return (
    <ConfirmDialog
      title={title}
      message={`${which}. ${message}`}
      label={strings.common.delete}
      {...dialog}
    />
  );
}
