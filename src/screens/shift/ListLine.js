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

/** A line of the trip list is a switch, unless it names the `action` that it leads to. */
export function ListLine({ icon, isOn, title, label, figure, caption, action, ...props }) {
  return (
    <Touchable
      role={action ? 'button' : 'switch'}
      aria-checked={isOn}
      label={[title, label, figure ?? action].join(' · ')}
      accessibilityHint={caption}
      isRow
      style={styles.line}
      {...props}
    >
      {icon && <Icon name={icon} tone={isOn ? 'blue' : 'muted'} />}
      <Fill>
        <AppText variant="strong" tone={isOn ? 'text' : 'muted'}>
          {title}
        </AppText>
        <View style={styles.facts}>
          <AppText tone="muted">{figure ? `${label} · ` : label}</AppText>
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
      {action ? <Icon name="plus-circle-outline" tone="blue" /> : <DrawnSwitch value={isOn} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  facts: { flexDirection: 'row', flexWrap: 'wrap' },
  line: { paddingVertical: space.sm },
});
