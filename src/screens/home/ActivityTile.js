import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Share } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { activityIcon } from '../../constants/icons';
import { radius, space } from '../../constants/theme';
import { strings } from '../../i18n/strings';
import { announce } from '../../utils/announce';
import { vibrate } from '../../utils/vibrate';

/** How long the tick shows. A second tap in that time is taken for a slip. */
const TICK_TIME = 1000;

/** `onLog` resolves to whether the activity was saved. */
export const ActivityTile = memo(function ActivityTile({ type, lastTime, times, onLog, onNote }) {
  const { palette } = useTheme();
  const [phase, setPhase] = useState('ready');
  const ticked = phase === 'ticked';

  useEffect(() => {
    if (!ticked) return undefined;
    const timer = setTimeout(() => setPhase('ready'), TICK_TIME);
    return () => clearTimeout(timer);
  }, [ticked]);

  async function log() {
    if (phase !== 'ready') return;
    setPhase('saving');
    const saved = await onLog(type);
    if (saved) {
      vibrate();
      announce(strings.activities.announced(type.label));
    }
    setPhase(saved ? 'ticked' : 'ready');
  }

  const look = ticked
    ? { backgroundColor: palette.tint.green, borderColor: palette.green }
    : { backgroundColor: palette.bar, borderColor: palette.divider };
  return (
    <Share>
      <Touchable
        shrinks
        label={type.label}
        accessibilityActions={[{ name: 'longpress', label: strings.activities.addNote }]}
        style={[styles.tile, look]}
        onPress={log}
        onLongPress={() => onNote(type)}
        onAccessibilityAction={() => onNote(type)}
      >
        <Icon name={ticked ? 'check' : activityIcon(type.id)} tone={ticked ? 'green' : 'blue'} />
        <AppText centred>{type.label}</AppText>
        {times > 0 && (
          <AppText variant="caption" tone="green" testID="tally" centred>
            {strings.activities.logged(lastTime, times)}
          </AppText>
        )}
      </Touchable>
    </Share>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 92,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.cell,
    borderWidth: 1,
  },
});
