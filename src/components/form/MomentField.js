import { wallOf, withWall } from '../../domain/zones';
import { strings } from '../../i18n/strings';
import { Row, Share } from '../Row';
import { FieldNote } from './FieldNote';
import { MomentBox } from './MomentBox';

/** A date and a time side by side, as `zone`'s clocks show them. `onChange` is told which was picked. */
export function MomentField({ label, value, zone, onChange, error, attention }) {
  const box = (mode) => ({
    mode,
    error,
    value: wallOf(value, zone),
    onChange: (wall) => onChange(withWall(value, zone, wall), mode),
  });
  return (
    <FieldNote {...{ error, attention }} testID={`field ${label}`}>
      <Row wraps>
        <Share least={140}>
          <MomentBox label={strings.shift.dateOf(label)} {...box('date')} />
        </Share>
        <Share>
          <MomentBox label={strings.shift.timeOf(label)} {...box('time')} />
        </Share>
      </Row>
    </FieldNote>
  );
}
