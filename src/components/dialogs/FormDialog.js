import { useState } from 'react';

import { strings } from '../../i18n/strings';
import { TextField } from '../form/TextField';
import { useForm } from '../form/useForm';
import { Notice } from '../Notice';
import { Spinner } from '../Spinner';
import { AppDialog, inPortal } from './AppDialog';
import { DiscardDialog } from './DiscardDialog';

/** For a dialog's form, which closes it once `save` has succeeded. */
export const useDialogForm = ({
  initialValues = {},
  read = () => ({ errors: {} }),
  save,
  onClose,
}) =>
  useForm({
    initialValues,
    read,
    save: async (data) => (await save(data)) !== false && void onClose(),
  });

/** The dialog around such a form. Where it `hasTypedText`, Cancel asks before dropping that. */
export function DialogForForm({
  form,
  confirm,
  failure = strings.errors.notSaved,
  hasTypedText,
  cancelLabel = strings.common.cancel,
  onCancel,
  children,
  ...dialog
}) {
  const [isAsking, setAsking] = useState(false);
  const cancel = () => (hasTypedText ? setAsking(true) : onCancel());
  return (
    <AppDialog
      {...dialog}
      holdsInput
      cancel={{ label: cancelLabel, onPress: () => form.isSubmitting || cancel() }}
      confirm={{ label: strings.common.save, ...confirm, ...form.submitButton }}
    >
      {children}
      {form.failed && <Notice tone="red" text={failure} />}
      {isAsking && <DiscardDialog onDiscard={onCancel} onClose={() => setAsking(false)} />}
    </AppDialog>
  );
}

/**
 * Closes once `save` has succeeded, and otherwise keeps what was typed. `children` gets the form.
 * Without `read`, it only asks before a job that can take a while, or fail.
 */
export const FormDialog = inPortal(
  ({ initialValues, read, save, onClose, children, ...dialog }) => {
    const form = useDialogForm({ initialValues, read, save, onClose });
    return (
      <DialogForForm {...dialog} form={form} onCancel={onClose}>
        {children?.(form)}
        {!read && form.isSubmitting && <Spinner label={strings.common.working} />}
      </DialogForForm>
    );
  },
);

/** A dialog for the one text value in `initialValues`. `field` holds its text field's props. */
export function TextDialog({ field, ...props }) {
  const [name] = Object.keys(props.initialValues);
  return (
    <FormDialog takesFocus {...props}>
      {(form) => (
        <TextField autoFocus onSubmitEditing={form.submitForm} {...field} {...form.field(name)} />
      )}
    </FormDialog>
  );
}
