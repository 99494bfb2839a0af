import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { radius, shadow, space } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A button where it has `onPress`. `tint` names an accent for its ground. */
export function Card({ title, tint, style, children, ...props }) {
  const { palette } = useTheme();
  const Frame = props.onPress ? Touchable : View;
  const backgroundColor = tint ? palette.tint[tint] : palette.card;
  return (
    <Frame style={[styles.card, { backgroundColor }, style]} {...props}>
      {title && (
        <AppText variant="section" role="heading" aria-level={2}>
          {title}
        </AppText>
      )}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm + space.xs, borderRadius: radius.card, ...shadow.card },
});
