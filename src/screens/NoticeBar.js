import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { column } from '../constants/theme';
import { noticeCleared } from '../store/noticeSlice';

/** Brief messages, over whichever screen is showing. */
export function NoticeBar() {
  const dispatch = useDispatch();
  const notice = useSelector((state) => state.notice);
  if (!notice) return null;
  return (
    <Snackbar
      key={notice}
      visible
      duration={2000 + 50 * notice.length}
      wrapperStyle={styles.bar}
      onDismiss={() => dispatch(noticeCleared())}
    >
      {notice}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clear of the tab bar, a form's footer and the add button, and never in a tap's way.
  bar: { ...column, bottom: 128, pointerEvents: 'none' },
});
