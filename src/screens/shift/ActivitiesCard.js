import { useState } from 'react';

import { readActivityForm } from '../../domain/forms';
import { strings } from '../../i18n/strings';
import { formatTimeFrom } from '../../utils/format';
import { newId } from '../../utils/newId';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { ChoiceField } from '../../components/form/ChoiceField';
import { MomentField } from '../../components/form/MomentField';
import { TextField } from '../../components/form/TextField';
import { IconAction } from '../../components/IconAction';
import { ActivityLine } from '../../components/ActivityLine';

const text = strings.activities;

function ActivityDialog({ activity, types, ...dialog }) {
  const options = types
    .filter(({ id, hidden }) => !hidden || id === activity.activityTypeId)
    .map(({ id, label }) => ({ value: id, label }));
  return (
    <FormDialog
      title={activity.activityTypeId ? text.edit : text.add}
      confirm={{ label: strings.common.done }}
      initialValues={activity}
      read={readActivityForm}
      {...dialog}
    >
      {(form) => (
        <>
          <ChoiceField label={text.activity} options={options} {...form.field('activityTypeId')} />
          <MomentField label={text.activity} {...form.field('at')} />
          <TextField label={text.note} multiline {...form.field('note')} />
        </>
      )}
    </FormDialog>
  );
}

/** Edits the form's list of activities, which is saved with the shift. */
export function ActivitiesCard({ value: activities, onChange, types, startAt, endAt }) {
  const [editing, setEditing] = useState(null);
  const without = ({ id }) => activities.filter((other) => other.id !== id);
  const put = (fields) =>
    onChange([...without(editing), { ...editing, ...fields }].sort((a, b) => a.at - b.at));
  const add = () =>
    setEditing({ id: newId(), activityTypeId: null, at: endAt ? startAt : Date.now(), note: '' });

  return (
    <Card title={text.title}>
      {activities.length === 0 && <AppText tone="muted">{text.none}</AppText>}
      {activities.map((activity) => {
        const { label } = types.find(({ id }) => id === activity.activityTypeId);
        const time = formatTimeFrom(startAt, activity.at);
        return (
          <ActivityLine key={activity.id} {...{ activity, label, time }}>
            <IconAction
              icon="pencil-outline"
              label={text.editNamed(label, time)}
              onPress={() => setEditing(activity)}
            />
            <IconAction
              icon="delete-outline"
              tone="red"
              label={text.deleteNamed(label, time)}
              onPress={() => onChange(without(activity))}
            />
          </ActivityLine>
        );
      })}
      <ActionButton icon="plus" label={text.add} onPress={add} />
      {editing && (
        <ActivityDialog
          activity={editing}
          types={types}
          save={put}
          onClose={() => setEditing(null)}
        />
      )}
    </Card>
  );
}
