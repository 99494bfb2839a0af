import { useDispatch, useSelector } from 'react-redux';

import { inPortal } from '../../components/dialogs/AppDialog';
import { DialogForForm, useDialogForm } from '../../components/dialogs/FormDialog';
import { TextField } from '../../components/form/TextField';
import { NOTE_DRAFT } from '../../domain/drafts';
import { readActivityForm } from '../../domain/forms';
import { useDraft } from '../../hooks/useDraft';
import { strings } from '../../i18n/strings';
import { selectActivityTypes } from '../../store/logSlice';
import { logNotedActivity } from '../../store/shiftActions';

/** Outlives its shift's Stop, and the app, so that a note being typed is never lost. */
export const NoteDialog = inPortal(({ shiftId, activity, onClose }) => {
  const dispatch = useDispatch();
  const { label } = useSelector(selectActivityTypes).find(
    ({ id }) => id === activity.activityTypeId,
  );
  const form = useDialogForm({
    initialValues: activity,
    read: readActivityForm,
    save: (fields) => dispatch(logNotedActivity(shiftId, { ...activity, ...fields })),
    onClose,
  });
  const hasTypedText = form.values.note !== '';
  const discard = useDraft(form, NOTE_DRAFT, (changes) => ({ shiftId, changes }), hasTypedText);

  function cancel() {
    discard();
    onClose();
  }

  return (
    <DialogForForm {...{ form, hasTypedText }} title={label} takesFocus onCancel={cancel}>
      <TextField label={strings.activities.note} multiline autoFocus {...form.field('note')} />
    </DialogForForm>
  );
});
