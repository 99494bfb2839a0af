import { useSelector } from 'react-redux';

import { timesIn } from '../../components/format';
import { Notice } from '../../components/Notice';
import { NOTE_DRAFT } from '../../domain/drafts';
import { isLeftFromEarlierDay } from '../../domain/stopQuestion';
import { useShiftTime } from '../../hooks/useShiftTime';
import { strings } from '../../i18n/strings';
import { selectDrafts } from '../../store/logSlice';

const { home } = strings;

/** `shift` is the running one, if any. */
export function HomeNotices({ shift, stopping, onOpenDraft }) {
  const draft = useSelector((state) => selectDrafts(state).find(({ name }) => name !== NOTE_DRAFT));
  const isLeftRunning = useShiftTime((now) => shift !== null && isLeftFromEarlierDay(shift, now));
  const isUnsaved = shift !== null && stopping.unsavedEnd !== null;
  return (
    <>
      {isUnsaved && (
        <Notice
          tone="red"
          text={home.notStopped(timesIn(shift.zone).time(stopping.unsavedEnd))}
          action={{ label: strings.common.retry, onPress: stopping.begin }}
        />
      )}
      {isLeftRunning && !isUnsaved && (
        <Notice text={home.leftRunning(timesIn(shift.zone).dayAndTime(shift.startAt))} />
      )}
      {draft && (
        <Notice
          tone="blue"
          text={home.draft}
          action={{ label: home.openDraft, onPress: () => onOpenDraft(draft) }}
        />
      )}
    </>
  );
}
