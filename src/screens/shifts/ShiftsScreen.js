import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AddButton } from '../../components/AddButton';
import { AppText } from '../../components/AppText';
import { CardList } from '../../components/CardList';
import { DeleteShiftDialog } from '../../components/dialogs/DeleteShiftDialog';
import { Banner } from '../../components/Banner';
import { formatRange } from '../../components/format';
import { LoadFailure } from '../../components/LoadFailure';
import { Screen } from '../../components/Screen';
import { space } from '../../constants/theme';
import { isWithin, weekOf } from '../../domain/calendar';
import { wallStartOf } from '../../domain/zones';
import { useMoney } from '../../hooks/useMoney';
import { useToday } from '../../hooks/useNow';
import { useShiftList } from '../../hooks/useShiftList';
import { strings } from '../../i18n/strings';
import { selectClients, selectSettings } from '../../store/logSlice';
import { orNotify } from '../../store/noticeSlice';
import { removeShift } from '../../store/shiftActions';
import { ClientFilter } from './ClientFilter';
import { ShiftRow } from './ShiftRow';

const text = strings.shifts;

/**
 * The list caches each row's offset under its key, and guesses it once that row has moved. Keyed by
 * id, one shift more or less mixes guessed offsets with measured ones, out of order.
 */
const byPlace = (_, index) => String(index);

export function ShiftsScreen({ navigation }) {
  const dispatch = useDispatch();
  const money = useMoney();
  const { weekStartDay, roundingMinutes } = useSelector(selectSettings);
  const today = useToday();
  const [filterId, setFilterId] = useState();
  const [deleting, setDeleting] = useState(null);
  // A filter lapses when its client is deleted.
  const clientId = useSelector((state) =>
    filterId === null ? null : selectClients(state).find(({ id }) => id === filterId)?.id,
  );
  const { query, shifts, loadMore } = useShiftList(clientId);

  const open = useCallback(
    ({ id }) => navigation.navigate('ShiftDetail', { shiftId: id }),
    [navigation],
  );

  function renderShift({ item: shift, index }) {
    const week = weekOf(wallStartOf(shift), weekStartDay);
    return (
      <>
        {(index === 0 || !isWithin(wallStartOf(shifts[index - 1]), week)) && (
          <AppText variant="strong" tone="muted" role="heading" aria-level={2} style={styles.week}>
            {formatRange(week)}
          </AppText>
        )}
        <ShiftRow
          {...{ shift, roundingMinutes, money, today }}
          onOpen={open}
          onDelete={setDeleting}
        />
      </>
    );
  }

  return (
    <Screen
      title={strings.tabs.Shifts}
      scrolls={false}
      action={
        <AddButton
          label={text.add}
          onPress={() => navigation.navigate('ShiftDetail', { clientId })}
        />
      }
    >
      <CardList
        data={shifts}
        keyExtractor={byPlace}
        renderItem={renderShift}
        onEndReached={loadMore}
        ListHeaderComponent={
          <>
            <ClientFilter value={clientId} onChange={setFilterId} />
            <LoadFailure query={query} />
          </>
        }
        ListEmptyComponent={
          shifts && (
            <Banner
              icon="clock-outline"
              {...(clientId === undefined ? text.empty : text.emptyFilter)}
            />
          )
        }
      />
      {deleting && (
        <DeleteShiftDialog
          shift={deleting}
          onConfirm={() => dispatch(orNotify(removeShift(deleting.id)))}
          onClose={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  week: { marginVertical: space.sm },
});
