import { useEffect } from 'react';

import { inPortal } from '../../components/dialogs/AppDialog';
import { DialogForForm, useDialogForm } from '../../components/dialogs/FormDialog';
import { ChoiceField } from '../../components/form/ChoiceField';
import { MomentField } from '../../components/form/MomentField';
import { TextField } from '../../components/form/TextField';
import { readActivityForm } from '../../domain/forms';
import { strings } from '../../i18n/strings';

const text = strings.activities;

/**
 * `saved` is the activity as the list has it, if it does. `onChange` hears of each change to
 * `activity`.
 */
export const ActivityDialog = inPortal(
  ({ activity, saved, types, place, zone, save, onChange, onClose }) => {
    const form = useDialogForm({ initialValues: activity, read: readActivityForm, save, onClose });
    useEffect(() => void onChange(form.values), [form.values, onChange]);
    const options = types.map(({ id, label }) => ({ value: id, label }));
    return (
      <DialogForForm
        form={form}
        title={saved ? text.edit : text.add}
        confirm={{ label: strings.common.done }}
        hasTypedText={form.values.note !== (saved?.note ?? '')}
        onCancel={onClose}
      >
        <ChoiceField label={text.activity} options={options} {...form.field('activityTypeId')} />
        <MomentField
          label={text.activity}
          zone={zone}
          {...form.field('at')}
          onChange={(at, part) => form.setFieldValue('at', part === 'time' ? place(at) : at)}
        />
        <TextField label={text.note} multiline {...form.field('note')} />
      </DialogForForm>
    );
  },
);
