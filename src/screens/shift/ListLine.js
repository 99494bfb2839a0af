import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Fill } from '../../components/Row';
import { DrawnSwitch } from '../../components/SettingRow';
import { Touchable } from '../../components/Touchable';
import { space } from '../../constants/theme';

export function Ruled({ children }) {
  return (
    <View style={[styles.ruled, { borderColor: useTheme().palette.divider }]}>{children}</View>
  );
}

/** One line of the trip list. It is a switch where it has `onPress`. `figure` follows `label`. */
export function ListLine({ icon, isOn, title, label, figure, caption, onPress, testID }) {
  const Frame = onPress ? Touchable : View;
  const control = onPress
    ? {
        role: 'switch',
        'aria-checked': isOn,
        label: [title, label, figure].join(' · '),
        accessibilityHint: caption,
        onPress,
      }
    : { accessible: true };
  return (
    <Frame style={styles.line} testID={testID} {...control}>
      {icon && <Icon name={icon} tone={isOn ? 'blue' : 'muted'} />}
      <Fill>
        <AppText variant="strong" tone={isOn ? 'text' : 'muted'}>
          {title}
        </AppText>
        <View style={styles.facts}>
          {label && <AppText tone="muted">{figure ? `${label} · ` : label}</AppText>}
          {figure && (
            <AppText variant="strong" tone={isOn ? 'amber' : 'muted'}>
              {figure}
            </AppText>
          )}
        </View>
        {caption && (
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
        )}
      </Fill>
      {onPress && <DrawnSwitch value={isOn} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  facts: { flexDirection: 'row', flexWrap: 'wrap' },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    paddingVertical: space.sm,
  },
});
