import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { inKm } from '../../components/figures';
import { GpsChip } from './GpsChip';
import { IconAction } from '../../components/IconAction';
import { Fill, Row } from '../../components/Row';
import { cappedText, radius, space } from '../../constants/theme';
import { useClock } from '../../hooks/useClock';
import { useGpsStatus } from '../../hooks/useGpsStatus';
import { strings } from '../../i18n/strings';
import { formatElapsed, formatTime } from '../../utils/format';

const { home } = strings;

function Elapsed({ shift: { startAt, endAt } }) {
  const elapsed = useClock((now) => formatElapsed((endAt ?? now) - startAt));
  const label = home.since(formatTime(startAt));
  return <Figure tone="blue" label={label} value={elapsed} testID="elapsed" {...cappedText} />;
}

function LiveChip({ shift }) {
  return <GpsChip chip={useGpsStatus(shift, 'chip')} />;
}

export function RunningCard({ shift, onEdit }) {
  return (
    <Card style={styles.card}>
      <Row>
        <Fill>
          <AppText variant="title" role="heading" aria-level={1} numberOfLines={2} {...cappedText}>
            {shift.clientName ?? strings.noClient}
          </AppText>
        </Fill>
        <IconAction icon="pencil-outline" label={home.editShift} onPress={onEdit} />
      </Row>
      <Row wraps style={styles.figures}>
        <Elapsed shift={shift} />
        <Figure
          tone="amber"
          label={shift.kmEdited ? home.typedDistance : home.distance}
          value={strings.figures.inKm(shift.km)}
          testID="live-km"
          {...cappedText}
        />
      </Row>
      {shift.kmEdited && (
        <AppText tone="amber" centred testID="live-gps-km" {...cappedText}>
          {home.gpsBeside(inKm(shift.gpsKm))}
        </AppText>
      )}
      <LiveChip shift={shift} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm, borderRadius: radius.prominent },
  figures: { justifyContent: 'space-around' },
});
