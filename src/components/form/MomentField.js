import { strings } from '../../i18n/strings';
import { Row, Share } from '../Row';
import { FieldNote } from './FieldNote';
import { MomentBox } from './MomentBox';

/** A date and a time side by side, with one error under both. */
export function MomentField({ label, value, onChange, error, attention }) {
  const box = { value, onChange, error };
  return (
    <FieldNote {...{ error, attention }} testID={`field ${label}`}>
      <Row wraps>
        <Share least={140}>
          <MomentBox mode="date" label={strings.shift.dateOf(label)} {...box} />
        </Share>
        <Share>
          <MomentBox mode="time" label={strings.shift.timeOf(label)} {...box} />
        </Share>
      </Row>
    </FieldNote>
  );
}
