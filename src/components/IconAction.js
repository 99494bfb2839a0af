import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconAction({ icon, tone = 'blue', style, ...props }) {
  return (
    <Touchable shrinks style={[styles.button, props.disabled && styles.disabled, style]} {...props}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
});
