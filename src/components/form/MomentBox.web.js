import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { withPicked } from '../../domain/time';
import { AppText } from '../AppText';
import { useFieldLook } from './useFieldLook';

// A clock time is read on a day without a daylight-saving change, where every time exists.
const MODES = {
  date: { pattern: 'yyyy-MM-dd', prefix: '', limits: { min: '2000-01-01', max: '2999-12-31' } },
  time: { pattern: 'HH:mm', prefix: '2001-01-15T' },
};

/** The browser's own date or time input. */
export function MomentBox({ label, mode, value, error, onChange }) {
  // While a date is half typed the input has no value, and must be left as it is.
  const [typing, setTyping] = useState(null);
  const { box, labelProps } = useFieldLook({ error });
  const colorScheme = useTheme().dark ? 'dark' : 'light';
  const { pattern, prefix, limits } = MODES[mode];

  function change({ target }) {
    if (!target.validity.valid) return setTyping(target.value);
    setTyping(null);
    onChange(withPicked(value, mode, parseISO(prefix + target.value)));
  }

  return (
    <View>
      <input
        type={mode}
        required
        {...limits}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={typing ?? lightFormat(value, pattern)}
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
