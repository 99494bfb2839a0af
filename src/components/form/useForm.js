import { useFormik } from 'formik';
import { useState } from 'react';

import { oneAtATime } from '../../utils/async';

/**
 * Runs Formik over one of the domain's form readers. `save` gets the clean data, and can return
 * false to leave the form open. A save that fails leaves every value as it was typed.
 */
export function useForm({ initialValues, read, save, isEager }) {
  const [once] = useState(() => oneAtATime((job) => job()));
  const formik = useFormik({
    initialValues,
    // Errors are read while drawing, so that they are never a keystroke behind.
    validateOnChange: false,
    validateOnBlur: false,
    validate: (values) => read(values).errors,
    onSubmit: (values, { setStatus }) =>
      once(async () => {
        setStatus(undefined);
        try {
          if ((await save(read(values).data)) !== false) setStatus('done');
        } catch {
          setStatus('failed');
        }
      }),
  });
  const { values, touched, submitCount, status } = formik;
  const reading = read(values);
  const { errors, data } = reading;
  const { setFieldValue, setFieldTouched } = formik;
  // These keep their identity, so that a field whose value is unchanged need not be drawn again.
  const [handlers] = useState(() =>
    Object.fromEntries(
      Object.keys(initialValues).map((name) => [
        name,
        { onChange: (value) => setFieldValue(name, value), onBlur: () => setFieldTouched(name) },
      ]),
    ),
  );
  const isDue = (name) =>
    isEager || submitCount > 0 || (touched[name] && values[name] !== initialValues[name]);
  const [firstError] = Object.keys(errors);

  return {
    ...formik,
    errors,
    data,
    /** All that `read` gave for the values as they are. */
    reading,
    done: status === 'done',
    failed: status === 'failed',
    refused: submitCount > 0 && firstError !== undefined,
    submitButton: {
      onPress: formik.submitForm,
      disabled: formik.isSubmitting || status === 'done',
    },

    /**
     * Gives a field its props. Unless the form `isEager`, an error shows only once the field has
     * been changed and left, or Save has been tried.
     */
    field: (name) => ({
      value: values[name],
      error: isDue(name) ? errors[name] : undefined,
      attention: name === firstError ? submitCount : 0,
      ...handlers[name],
    }),
  };
}
