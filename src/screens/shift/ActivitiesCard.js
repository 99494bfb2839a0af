import { useState } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { ActivityLine } from '../../components/ActivityLine';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { ChoiceField } from '../../components/form/ChoiceField';
import { MomentField } from '../../components/form/MomentField';
import { TextField } from '../../components/form/TextField';
import { timesIn } from '../../components/format';
import { IconAction } from '../../components/IconAction';
import { memoByValue } from '../../components/memoByValue';
import { isInside, placeInside } from '../../domain/activityTimes';
import { readActivityForm } from '../../domain/forms';
import { strings } from '../../i18n/strings';
import { newId } from '../../utils/newId';

const text = strings.activities;

function ActivityDialog({ activity, types, place, zone, ...dialog }) {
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
          <MomentField
            label={text.activity}
            zone={zone}
            {...form.field('at')}
            onChange={(at, part) => form.setFieldValue('at', part === 'time' ? place(at) : at)}
          />
          <TextField label={text.note} multiline {...form.field('note')} />
        </>
      )}
    </FormDialog>
  );
}

/** Edits the form's list of activities, which is saved with the shift. A running one's `times` end now. */
export const ActivitiesCard = memoByValue(function ActivitiesCard({
  value: activities,
  onChange,
  types,
  times,
  zone,
}) {
  const { startAt, endAt } = times;
  const [editing, setEditing] = useState(null);
  const without = ({ id }) => activities.filter((other) => other.id !== id);
  const put = (fields) =>
    onChange([...without(editing), { ...editing, ...fields }].sort((a, b) => a.at - b.at));
  const add = () =>
    setEditing({
      id: newId(),
      activityTypeId: null,
      at: times.isRunning ? endAt : startAt,
      note: '',
    });

  return (
    <Card title={text.title}>
      {activities.length === 0 && <AppText tone="muted">{text.none}</AppText>}
      {activities.map((activity) => {
        const { label } = types.find(({ id }) => id === activity.activityTypeId);
        const time = timesIn(zone).timeFrom(startAt, activity.at);
        return (
          <ActivityLine
            key={activity.id}
            {...{ activity, label, time }}
            warning={!isInside(activity.at, times) && text.outside}
          >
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
          {...{ types, zone }}
          place={(at) => placeInside(at, times, zone)}
          save={put}
          onClose={() => setEditing(null)}
        />
      )}
    </Card>
  );
});
