import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { radius, space } from '../constants/theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Fill, Row } from './Row';
import { useAnnouncement } from './useAnnouncement';

const ICONS = { blue: 'information-outline', amber: 'alert-outline', red: 'alert-circle-outline' };

/** `action` is `{ label, onPress }`. */
export function Notice({ text, tone = 'amber', action }) {
  const backgroundColor = useTheme().palette.tint[tone];
  useAnnouncement(tone !== 'blue' && text);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Row>
        <Icon name={ICONS[tone]} tone={tone} size={20} />
        <Fill>
          <AppText role={tone === 'red' ? 'alert' : undefined} aria-live="polite">
            {text}
          </AppText>
        </Fill>
      </Row>
      {action && <ActionButton tone={tone} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.sm + space.xs, gap: space.sm, borderRadius: radius.card },
});
