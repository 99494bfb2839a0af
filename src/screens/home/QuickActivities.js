import { memo, useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { TextField } from '../../components/form/TextField';
import { ActivityTile } from './ActivityTile';
import { Row } from '../../components/Row';
import { ActivityLine } from '../../components/ActivityLine';
import { readActivityForm } from '../../domain/forms';
import { strings } from '../../i18n/strings';
import { selectActivityTypes } from '../../store/logSlice';
import { orNotify } from '../../store/noticeSlice';
import { logActivity } from '../../store/shiftActions';
import { formatTimeFrom } from '../../utils/format';

const text = strings.activities;

const activityNow = (type) => ({ activityTypeId: type.id, at: Date.now(), note: '' });

export const QuickActivities = memo(function QuickActivities({ startAt }) {
  const dispatch = useDispatch();
  const types = useSelector(selectActivityTypes);
  const logged = useSelector((state) => state.live.activities);
  const [noting, setNoting] = useState(null);

  const log = useCallback((type) => dispatch(orNotify(logActivity(activityNow(type)))), [dispatch]);
  const note = useCallback((type) => setNoting(activityNow(type)), []);
  const labelOf = ({ activityTypeId }) => types.find(({ id }) => id === activityTypeId).label;
  const shown = types.filter(({ hidden }) => !hidden);
  const newestFirst = [...logged].reverse();

  return (
    <>
      {shown.length > 0 && (
        <Card title={text.quickTitle}>
          <Row wraps>
            {shown.map((type) => {
              const ofType = newestFirst.filter(({ activityTypeId }) => activityTypeId === type.id);
              const tally = { lastAt: ofType[0]?.at, times: ofType.length };
              return (
                <ActivityTile key={type.id} type={type} {...tally} onLog={log} onNote={note} />
              );
            })}
          </Row>
          <AppText variant="caption" tone="muted" centred>
            {text.quickHint}
          </AppText>
        </Card>
      )}
      {logged.length > 0 && (
        <Card title={text.loggedTitle}>
          {newestFirst.map((activity) => (
            <ActivityLine
              key={activity.id}
              activity={activity}
              label={labelOf(activity)}
              time={formatTimeFrom(startAt, activity.at)}
            />
          ))}
        </Card>
      )}
      {noting && (
        <FormDialog
          title={labelOf(noting)}
          initialValues={noting}
          read={readActivityForm}
          save={(activity) => dispatch(logActivity(activity))}
          onClose={() => setNoting(null)}
        >
          {(form) => <TextField label={text.note} multiline autoFocus {...form.field('note')} />}
        </FormDialog>
      )}
    </>
  );
});
