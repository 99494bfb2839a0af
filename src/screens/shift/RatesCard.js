import { Card } from '../../components/Card';
import { NUMERIC, TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Row, Share } from '../../components/Row';
import { zeroRatesOf } from '../../domain/shiftForm';
import { strings } from '../../i18n/strings';

const text = strings.shift;

export function RatesCard({ form }) {
  return (
    <Card title={text.ratesCard}>
      <Row wraps>
        <Share>
          <TextField label={text.hourlyRate} {...NUMERIC} {...form.field('hourlyRate')} />
        </Share>
        <Share>
          <TextField label={text.kmRate} {...NUMERIC} {...form.field('kmRate')} />
        </Share>
      </Row>
      {zeroRatesOf(form.values).map((rate) => (
        <Notice key={rate} text={text.zeroRates[rate]} />
      ))}
    </Card>
  );
}
