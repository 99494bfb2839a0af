import { ActionButton } from '../../components/ActionButton';
import { ActivityLine } from '../../components/ActivityLine';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { timesIn } from '../../components/format';
import { IconAction } from '../../components/IconAction';
import { memoByValue } from '../../components/memoByValue';
import { isInside, placeInside } from '../../domain/activityTimes';
import { strings } from '../../i18n/strings';
import { newId } from '../../utils/newId';
import { ActivityDialog } from './ActivityDialog';

const text = strings.activities;

/**
 * Edits the form's list of activities, which is saved with the shift. A running one's `times` end
 * now. The one that is open for `editing` is a value of the form too, so that it is in the form's
 * draft.
 */
export const ActivitiesCard = memoByValue(function ActivitiesCard({
  value: activities,
  onChange,
  editing,
  setEditing,
  types,
  times,
  zone,
}) {
  const { startAt, endAt } = times;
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
          saved={activities.find(({ id }) => id === editing.id)}
          onChange={setEditing}
          {...{ types, zone }}
          place={(at) => placeInside(at, times, zone)}
          save={put}
          onClose={() => setEditing(null)}
        />
      )}
    </Card>
  );
});
