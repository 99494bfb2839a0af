import { memo, useRef } from 'react';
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

/** A second tap within this time is taken for a slip. */
const SLIP_TIME = 1000;

/** `onLog` resolves to whether the activity was saved. */
export const ActivityTile = memo(function ActivityTile({ type, lastTime, times, onLog, onNote }) {
  const { palette } = useTheme();
  const tappedAt = useRef(-Infinity);

  async function log() {
    if (Math.abs(Date.now() - tappedAt.current) < SLIP_TIME) return;
    tappedAt.current = Date.now();
    if (!(await onLog(type))) return;
    vibrate();
    announce(strings.activities.announced(type.label));
  }

  const look = { backgroundColor: palette.bar, borderColor: palette.divider };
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
        <Icon name={activityIcon(type.id)} tone="blue" />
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
