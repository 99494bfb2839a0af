import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { radius } from '../constants/theme';
import { IconAction } from './IconAction';

/** Sits in a screen's header, where it covers no row. */
export function AddButton(props) {
  const backgroundColor = useTheme().palette.blue;
  return (
    <IconAction
      icon="plus"
      tone="onAccent"
      style={[styles.button, { backgroundColor }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ button: { borderRadius: radius.pill } });
