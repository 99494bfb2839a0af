import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';

import { hoursAndKmOf } from '../../components/figures';
import { timesIn } from '../../components/format';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { memoByValue } from '../../components/memoByValue';
import { radius, space } from '../../constants/theme';
import { payFor } from '../../domain/pay';
import { strings } from '../../i18n/strings';

function describe(shift, roundingMinutes, money) {
  const format = timesIn(shift.zone);
  const day = format.day(shift.startAt);
  if (shift.status === 'active') {
    const details = [`${day} · ${strings.home.since(format.time(shift.startAt))}`];
    return { details, value: strings.shifts.running, tone: 'blue', outlined: true };
  }
  const pay = payFor(shift, roundingMinutes);
  const figures = shift.kmEdited ? strings.shifts.typed(hoursAndKmOf(pay)) : hoursAndKmOf(pay);
  const details = [`${day} · ${format.span(shift)}`, figures];
  return { details, value: money.amount(pay.cents), tone: 'green' };
}

function SwipeableShift({ shift, roundingMinutes, money, onOpen, onDelete }) {
  const backgroundColor = useTheme().palette.tint.red;
  // In a browser, the release that ends a swipe also presses the card.
  const swiping = useRef(false);
  return (
    <Swipeable
      containerStyle={styles.row}
      touchAction="pan-y"
      renderRightActions={() => (
        <View style={[styles.behind, { backgroundColor }]}>
          <Icon name="delete-outline" tone="red" />
        </View>
      )}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={(_, row) => {
        row.close();
        onDelete(shift);
      }}
    >
      <ListCard
        testID="shift-row"
        title={shift.clientName ?? strings.noClient}
        {...describe(shift, roundingMinutes, money)}
        onPress={() => swiping.current || onOpen(shift)}
      />
    </Swipeable>
  );
}

// `today` is passed only to redraw their dates in a new year.
export const ShiftRow = memoByValue(SwipeableShift);

const styles = StyleSheet.create({
  row: { overflow: 'visible' },
  behind: {
    width: 2 * space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
