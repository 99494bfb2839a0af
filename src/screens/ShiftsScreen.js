import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ActionButton } from '../components/ActionButton';
import { AddButton, listPadding } from '../components/AddButton';
import { AppText } from '../components/AppText';
import { ChoiceDialog } from '../components/dialogs/ChoiceDialog';
import { EmptyState } from '../components/EmptyState';
import { LoadFailure } from '../components/LoadFailure';
import { clientOptions } from '../components/options';
import { Screen } from '../components/Screen';
import { DeleteShiftDialog } from '../components/shift/DeleteShiftDialog';
import { ShiftRow } from '../components/shift/ShiftRow';
import { space } from '../constants/theme';
import { weekOf } from '../domain/time';
import { useMoney } from '../hooks/useMoney';
import { useShiftPages } from '../hooks/useShiftPages';
import { strings } from '../i18n/strings';
import { selectClients, selectSettings } from '../store/logSlice';
import { orNotify } from '../store/noticeSlice';
import { removeShift } from '../store/shiftActions';
import { formatRange } from '../utils/format';

const text = strings.shifts;
const ALL = { value: undefined, label: strings.allClients };

export function ShiftsScreen({ navigation }) {
  const dispatch = useDispatch();
  const money = useMoney();
  const { weekStartDay, roundingMinutes } = useSelector(selectSettings);
  const options = [ALL, ...clientOptions(useSelector(selectClients))];
  const [filterId, setFilterId] = useState(ALL.value);
  const [filtering, setFiltering] = useState(false);
  const [deleting, setDeleting] = useState(null);
  const filter = options.find(({ value }) => value === filterId) ?? ALL;
  const { query, shifts, loadMore } = useShiftPages(filter.value);

  const add = { label: text.add, onPress: () => navigation.navigate('ShiftDetail') };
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
        <ShiftRow {...{ shift, roundingMinutes, money }} onOpen={open} onDelete={setDeleting} />
      </>
    );
  }

  return (
    <Screen title={strings.tabs.Shifts} scrolls={false}>
      <FlatList
        data={shifts}
        renderItem={renderShift}
        initialNumToRender={8}
        windowSize={7}
        contentContainerStyle={styles.list}
        onEndReached={loadMore}
        ListHeaderComponent={
          <>
            <ActionButton
              icon="filter-variant"
              label={filter.label}
              mode={filter === ALL ? 'outlined' : 'filled'}
              style={styles.filter}
              onPress={() => setFiltering(true)}
            />
            <LoadFailure query={query} />
          </>
        }
        ListEmptyComponent={
          shifts && <EmptyState icon="clock-outline" title={text.empty} message={text.emptyHint} />
        }
      />
      <AddButton {...add} />
      {filtering && (
        <ChoiceDialog
          title={text.filter}
          options={options}
          value={filter.value}
          onChange={setFilterId}
          onClose={() => setFiltering(false)}
        />
      )}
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
  list: { ...listPadding, paddingTop: space.xs },
  filter: { alignSelf: 'flex-start', maxWidth: '100%', marginBottom: space.xs },
  week: { marginVertical: space.sm },
});
