import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { cappedText, radius, space } from '../../constants/theme';
import { strings } from '../../i18n/strings';

const LOOKS = {
  tracking: { tone: 'green', icon: 'crosshairs-gps' },
  paused: { tone: 'amber', icon: 'pause-circle-outline' },
  noPermission: { tone: 'red', icon: 'crosshairs-off' },
  weak: { tone: 'amber', icon: 'crosshairs-question' },
};

export function GpsChip({ chip }) {
  const { tone, icon } = LOOKS[chip];
  const backgroundColor = useTheme().palette.tint[tone];
  return (
    <Row style={[styles.chip, { backgroundColor }]}>
      <Icon name={icon} tone={tone} size={18} />
      <AppText variant="strong" tone={tone} aria-live="polite" testID="gps-chip" {...cappedText}>
        {strings.gps.chips[chip]}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
});
