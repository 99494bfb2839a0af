import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { inKm } from '../../components/figures';
import { formatElapsed, timesIn } from '../../components/format';
import { IconAction } from '../../components/IconAction';
import { Fill, Row } from '../../components/Row';
import { cappedText, radius, space } from '../../constants/theme';
import { dayOf } from '../../domain/calendar';
import { leavesOutWalking } from '../../domain/trips/tripChoices';
import { wallOf } from '../../domain/zones';
import { useShiftTime } from '../../hooks/useShiftTime';
import { strings } from '../../i18n/strings';
import { GpsStatus } from './GpsStatus';

const { home } = strings;

function Elapsed({ shift: { startAt, endAt, zone } }) {
  const unsavedEnd = useSelector((state) => state.live.gps.unsavedEnd);
  const elapsed = useShiftTime((now) => formatElapsed((endAt ?? unsavedEnd ?? now) - startAt));
  const today = useShiftTime((now) => dayOf(wallOf(now, zone)));
  const { time, dayAndTime } = timesIn(zone);
  const label = home.since((dayOf(wallOf(startAt, zone)) === today ? time : dayAndTime)(startAt));
  return <Figure tone="blue" label={label} value={elapsed} testID="elapsed" {...cappedText} />;
}

function distanceLabel({ kmEdited, tripChoices }) {
  if (kmEdited) return home.typedDistance;
  return leavesOutWalking(tripChoices) ? home.drivenDistance : home.distance;
}

export function RunningCard({ shift, minHeight, onEdit }) {
  return (
    <Card style={[styles.card, { minHeight }]}>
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
          label={distanceLabel(shift)}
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
      <GpsStatus shift={shift} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    paddingVertical: space.sm,
    gap: space.sm,
    borderRadius: radius.prominent,
  },
  figures: { justifyContent: 'space-around' },
});
