import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../components/AppText';
import { useAnnouncement } from '../components/useAnnouncement';
import { radius, shadow, space } from '../constants/theme';
import { noticeCleared } from '../store/noticeSlice';

/** Clears the tab bar with a footer above it, as on Summary. */
const LIFT = 128;

const readingTime = (text) => 1500 + 60 * text.length;

/** Brief messages over whichever screen is showing. Taps pass through them. */
export function NoticeBar() {
  const dispatch = useDispatch();
  const notice = useSelector((state) => state.notice);
  const backgroundColor = useTheme().palette.text;
  const bottom = useSafeAreaInsets().bottom + LIFT;

  useAnnouncement(notice);
  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(() => dispatch(noticeCleared()), readingTime(notice));
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  return (
    <View role="status" style={[styles.place, { bottom }]}>
      {notice && (
        <View style={[styles.pill, { backgroundColor }]}>
          <AppText tone="page" centred>
            {notice}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.prominent,
    ...shadow.raised,
  },
});
