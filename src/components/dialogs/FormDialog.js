import { strings } from '../../i18n/strings';
import { TextField } from '../form/TextField';
import { useForm } from '../form/useForm';
import { Notice } from '../Notice';
import { Spinner } from '../Spinner';
import { AppDialog, inPortal } from './AppDialog';

/**
 * Closes once `save` has succeeded, and otherwise keeps what was typed. `children` gets the form.
 * Without `read`, it only asks before a job that can take a while, or fail.
 */
export const FormDialog = inPortal((props) => {
  const { title, message, confirm, takesFocus, failure = strings.errors.notSaved, onClose } = props;
  const form = useForm({
    initialValues: props.initialValues ?? {},
    read: props.read ?? (() => ({ errors: {} })),
    save: async (data) => {
      await props.save(data);
      onClose();
    },
  });
  return (
    <AppDialog
      {...{ title, message, takesFocus }}
      holdsInput
      cancel={{ onPress: () => form.isSubmitting || onClose() }}
      confirm={{ label: strings.common.save, ...confirm, ...form.submitButton }}
    >
      {props.children?.(form)}
      {!props.read && form.isSubmitting && <Spinner label={strings.common.working} />}
      {form.failed && <Notice tone="red" text={failure} />}
    </AppDialog>
  );
});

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
