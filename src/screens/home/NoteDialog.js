import { useDispatch } from 'react-redux';

import { FormDialog } from '../../components/dialogs/FormDialog';
import { TextField } from '../../components/form/TextField';
import { readActivityForm } from '../../domain/forms';
import { strings } from '../../i18n/strings';
import { logActivity } from '../../store/shiftActions';

/** Outlives its shift's Stop, so that a note being typed is never lost. */
export function NoteDialog({ shiftId, title, activity, onClose }) {
  const dispatch = useDispatch();
  return (
    <FormDialog
      {...{ title, onClose }}
      takesFocus
      initialValues={activity}
      read={readActivityForm}
      save={(fields) => dispatch(logActivity(shiftId, { ...activity, ...fields }))}
    >
      {(form) => (
        <TextField label={strings.activities.note} multiline autoFocus {...form.field('note')} />
      )}
    </FormDialog>
  );
}
