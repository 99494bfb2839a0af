import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { space } from '../constants/theme';
import { strings } from '../i18n/strings';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Fill } from './Row';
import { Touchable } from './Touchable';

/** Without `onPress` the row only informs. */
export function SettingRow({ icon, label, value, hint, tone, trailing, ...props }) {
  const Frame = props.onPress ? Touchable : View;
  const name = value ? strings.common.labelled(label, value) : label;
  return (
    <Frame
      style={styles.row}
      {...(props.onPress && { label: name, accessibilityHint: hint })}
      {...props}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <Fill>
        <AppText variant="value" tone={tone}>
          {label}
        </AppText>
        {value && <AppText tone="blue">{value}</AppText>}
        {hint && (
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        )}
      </Fill>
      {trailing ?? (props.onPress && <Icon name="chevron-right" />)}
    </Frame>
  );
}

/** For a row that is the switch as a whole, so the one drawn in it takes no touches or focus. */
export function DrawnSwitch({ value }) {
  return (
    <View aria-hidden inert style={styles.drawnOnly}>
      <Switch value={value} />
    </View>
  );
}

export function SwitchRow({ value, onChange, icon, label, hint }) {
  return (
    <SettingRow
      {...{ icon, label, hint }}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<DrawnSwitch value={value} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  drawnOnly: { pointerEvents: 'none' },
});
