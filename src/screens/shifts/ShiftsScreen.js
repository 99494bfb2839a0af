import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AddButton } from '../../components/AddButton';
import { AppText } from '../../components/AppText';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { LoadFailure } from '../../components/LoadFailure';
import { Screen } from '../../components/Screen';
import { DeleteShiftDialog } from '../../components/dialogs/DeleteShiftDialog';
import { ShiftRow } from './ShiftRow';
import { space } from '../../constants/theme';
import { dayOf, weekOf } from '../../domain/time';
import { useClock } from '../../hooks/useClock';
import { useMoney } from '../../hooks/useMoney';
import { useShiftList } from '../../hooks/useShiftList';
import { strings } from '../../i18n/strings';
import { selectClients, selectSettings } from '../../store/logSlice';
import { orNotify } from '../../store/noticeSlice';
import { removeShift } from '../../store/shiftActions';
import { formatRange } from '../../utils/format';
import { ClientFilter } from './ClientFilter';

const text = strings.shifts;

export function ShiftsScreen({ navigation }) {
  const dispatch = useDispatch();
  const money = useMoney();
  const { weekStartDay, roundingMinutes } = useSelector(selectSettings);
  const today = useClock(dayOf);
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
    const week = weekOf(shift.startAt, weekStartDay);
    return (
      <>
        {(index === 0 || shifts[index - 1].startAt >= week.to) && (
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
    <Screen title={strings.tabs.Shifts} scrolls={false}>
      <CardList
        data={shifts}
        renderItem={renderShift}
        onEndReached={loadMore}
        ListHeaderComponent={
          <>
            <ClientFilter value={clientId} onChange={setFilterId} />
            <LoadFailure query={query} />
          </>
        }
        ListEmptyComponent={
          shifts && <EmptyState icon="clock-outline" title={text.empty} message={text.emptyHint} />
        }
      />
      <AddButton label={text.add} onPress={() => navigation.navigate('ShiftDetail')} />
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
