import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { withPart } from '../../domain/calendar';
import { strings } from '../../i18n/strings';
import { AppDialog, inPortal } from '../dialogs/AppDialog';
import { formatDay, formatTime, uses24HourClock } from '../format';
import { PickerBox } from './PickerBox';

const MODES = {
  date: { icon: 'calendar-outline', format: formatDay },
  time: { icon: 'clock-outline', format: formatTime },
};

const WheelDialog = inPortal(({ title, value, onPick, onClose, ...picker }) => {
  const [draft, setDraft] = useState(value);
  const themeVariant = useTheme().dark ? 'dark' : 'light';
  const confirm = () => {
    onClose();
    onPick(draft);
  };
  return (
    <AppDialog
      title={title}
      cancel={{ onPress: onClose }}
      confirm={{ label: strings.common.done, onPress: confirm }}
    >
      <DateTimePicker
        {...{ ...picker, themeVariant }}
        display="spinner"
        value={draft}
        style={styles.wheel}
        onValueChange={(_, picked) => setDraft(picked)}
      />
    </AppDialog>
  );
});

/**
 * Changes the date or the time of `value`, a wall time, with the phone's own picker. The picker is
 * held to UTC, so that it shows what the field does in any zone.
 */
export function MomentBox({ label, mode, value, error, onChange }) {
  const [wheelOpen, setWheelOpen] = useState(false);
  const { icon, format } = MODES[mode];
  const picker = { mode, value: new Date(value), timeZoneName: 'UTC' };
  const onPick = (picked) => onChange(withPart(value, mode, picked.getTime()));

  function open() {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return setWheelOpen(true);
    const onValueChange = (_, picked) => onPick(picked);
    DateTimePickerAndroid.open({ ...picker, is24Hour: uses24HourClock, onValueChange });
  }

  return (
    <>
      <PickerBox {...{ label, icon, error }} text={format(value)} onPress={open} />
      {wheelOpen && (
        <WheelDialog
          title={label}
          {...picker}
          onPick={onPick}
          onClose={() => setWheelOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
