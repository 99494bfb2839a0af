import { StyleSheet } from 'react-native';

import { space } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** This is a line of blue text to tap in a list. With `isOpen`, it unfolds more lines. */
export function QuietAction({ label, isOpen, ...props }) {
  return (
    <Touchable label={label} aria-expanded={isOpen} style={styles.action} {...props}>
      <AppText tone="blue" style={styles.label}>
        {label}
      </AppText>
      {isOpen !== undefined && (
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="blue" size={20} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
