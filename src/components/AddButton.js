import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { radius, shadow, space } from '../constants/theme';
import { IconAction } from './IconAction';

const SIZE = 56;

export const ADD_BUTTON_ROOM = SIZE + 2 * space.md;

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

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    width: SIZE,
    height: SIZE,
    borderRadius: radius.pill,
    ...shadow.raised,
  },
});
