import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { cappedText, radius, shadow, space } from '../../constants/theme';
import { strings } from '../../i18n/strings';
import { vibrate } from '../../utils/vibrate';

const { home } = strings;

const STATES = {
  idle: { tone: 'green', icon: 'play', text: home.start, label: home.startLabel },
  running: { tone: 'red', icon: 'stop', text: home.stop, label: home.stopLabel },
  stopping: { tone: 'red', text: home.stopping, label: home.stoppingLabel },
};

export function ShiftButton({ state, onPress }) {
  const { palette } = useTheme();
  const { tone, icon, text, label } = STATES[state];

  function press() {
    vibrate();
    onPress();
  }

  return (
    <Touchable
      shrinks
      label={label}
      disabled={state === 'stopping'}
      style={[styles.button, { backgroundColor: palette[tone] }]}
      onPress={press}
    >
      <LinearGradient colors={palette.gradient[tone]} {...DIAGONAL} style={styles.face}>
        {icon ? (
          <Icon name={icon} tone="onAccent" size={48} />
        ) : (
          <ActivityIndicator size="large" color={palette.onAccent} aria-label={label} />
        )}
        <AppText variant="action" tone="onAccent" {...cappedText}>
          {text}
        </AppText>
      </LinearGradient>
    </Touchable>
  );
}

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

const styles = StyleSheet.create({
  button: { alignSelf: 'center', borderRadius: radius.pill, ...shadow.raised },
  face: {
    width: 150,
    height: 150,
    borderRadius: 75,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
