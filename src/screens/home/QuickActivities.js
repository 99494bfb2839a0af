import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { ActionButton } from '../../components/ActionButton';
import { ActivityLine } from '../../components/ActivityLine';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { timesIn } from '../../components/format';
import { Fill, Row } from '../../components/Row';
import { cappedText, space, TARGET } from '../../constants/theme';
import { SECOND } from '../../domain/time';
import { shiftTime } from '../../domain/tracking/shiftTime';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n/strings';
import { selectLiveShift, selectLiveTrack } from '../../store/liveSlice';
import { selectActivityTypes } from '../../store/logSlice';
import { orNotify } from '../../store/noticeSlice';
import { logActivity, undoActivity } from '../../store/shiftActions';
import { newId } from '../../utils/newId';
import { ActivityTile } from './ActivityTile';

const text = strings.activities;

/** Undo is for a slip of the thumb. Later, it would delete a record that was meant. */
const UNDO_TIME = 10 * SECOND;

/** One that is tapped while the shift is finishing still lies inside it. */
function activityNow(type, state) {
  const at = selectLiveShift(state).endAt ?? shiftTime(selectLiveTrack(state), Date.now());
  return { id: newId(), activityTypeId: type.id, at, note: '' };
}

/** `onNote` is given what `NoteDialog` needs. */
export const QuickActivities = memo(function QuickActivities({ shiftId, startAt, zone, onNote }) {
  const dispatch = useDispatch();
  const store = useStore();
  const types = useSelector(selectActivityTypes);
  const logged = useSelector((state) => state.live.activities);
  const lastLogged = useSelector((state) => state.live.lastLogged);
  const undoableId = useNow((now) =>
    now - lastLogged?.loggedAt < UNDO_TIME ? lastLogged.id : null,
  );

  const log = useCallback(
    (type) => dispatch(orNotify(logActivity(shiftId, activityNow(type, store.getState())))),
    [dispatch, store, shiftId],
  );
  const note = useCallback(
    (type) => onNote({ shiftId, activity: activityNow(type, store.getState()) }),
    [onNote, store, shiftId],
  );
  const labelOf = ({ activityTypeId }) => types.find(({ id }) => id === activityTypeId).label;
  const format = timesIn(zone);
  const shown = types.filter(({ hidden }) => !hidden);
  const newestFirst = [...logged].reverse();
  const undoable = logged.find(({ id }) => id === undoableId);

  return (
    <>
      {shown.length > 0 && (
        <Card style={styles.grid}>
          <Row style={styles.heading}>
            <Fill>
              <AppText variant="section" role="heading" aria-level={2} {...cappedText}>
                {text.quickTitle}
              </AppText>
              <AppText
                variant="caption"
                tone={undoable ? 'green' : 'muted'}
                numberOfLines={1}
                {...cappedText}
              >
                {undoable ? labelOf(undoable) : text.quickHint}
              </AppText>
            </Fill>
            {/* Its room is always kept, so that the tiles never move. */}
            <View style={styles.undo}>
              {undoable && (
                <ActionButton
                  label={text.undo}
                  aria-label={text.undoNamed(labelOf(undoable))}
                  textProps={cappedText}
                  onPress={() => dispatch(orNotify(undoActivity(undoable.id)))}
                />
              )}
            </View>
          </Row>
          <Row wraps>
            {shown.map((type) => {
              const ofType = newestFirst.filter(({ activityTypeId }) => activityTypeId === type.id);
              const tally = {
                lastTime: ofType[0] && format.time(ofType[0].at),
                times: ofType.length,
              };
              return (
                <ActivityTile key={type.id} type={type} {...tally} onLog={log} onNote={note} />
              );
            })}
          </Row>
        </Card>
      )}
      {logged.length > 0 && (
        <Card title={text.loggedTitle}>
          {newestFirst.map((activity) => (
            <ActivityLine
              key={activity.id}
              activity={activity}
              label={labelOf(activity)}
              time={format.timeFrom(startAt, activity.at)}
            />
          ))}
        </Card>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  grid: { paddingTop: space.sm, gap: space.sm },
  heading: { minHeight: TARGET },
  undo: { width: 88 },
});
