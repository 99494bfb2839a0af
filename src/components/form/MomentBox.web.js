import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { isoDay, isoTime, withPart } from '../../domain/calendar';
import { AppText } from '../AppText';
import { useFieldLook } from './useFieldLook';

const MODES = {
  date: {
    show: isoDay,
    toIso: (date) => `${date}T00:00Z`,
    limits: { min: '2000-01-01', max: '2999-12-31' },
  },
  time: { show: isoTime, toIso: (time) => `2000-01-01T${time}Z` },
};

/** The browser's own date or time input, for a wall time. */
export function MomentBox({ label, mode, value, error, onChange }) {
  // While a date is half typed the input has no value, and must be left as it is.
  const [typing, setTyping] = useState(null);
  const { box, labelProps } = useFieldLook({ error });
  const colorScheme = useTheme().dark ? 'dark' : 'light';
  const { show, toIso, limits } = MODES[mode];

  function change({ target }) {
    if (!target.validity.valid) return setTyping(target.value);
    setTyping(null);
    onChange(withPart(value, mode, Date.parse(toIso(target.value))));
  }

  return (
    <View>
      <input
        type={mode}
        required
        {...limits}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={typing ?? show(value)}
        style={{ ...box, colorScheme, boxSizing: 'border-box', width: '100%', paddingRight: 4 }}
        onChange={change}
        onBlur={() => setTyping(null)}
      />
      <AppText {...labelProps} aria-hidden>
        {label}
      </AppText>
    </View>
  );
}
