import { Card } from '../../components/Card';
import { NUMERIC, TextField } from '../../components/form/TextField';
import { memoByValue } from '../../components/memoByValue';
import { Notice } from '../../components/Notice';
import { Row, Share } from '../../components/Row';
import { kmRateWarning } from '../../domain/fields';
import { zeroRatesOf } from '../../domain/shiftForm';
import { strings } from '../../i18n/strings';

const text = strings.shift;

export const RatesCard = memoByValue(function RatesCard({ hourlyRate, kmRate }) {
  return (
    <Card title={text.ratesCard}>
      <Row wraps>
        <Share>
          <TextField label={text.hourlyRate} {...NUMERIC} {...hourlyRate} />
        </Share>
        <Share>
          <TextField label={text.kmRate} warningOf={kmRateWarning} {...NUMERIC} {...kmRate} />
        </Share>
      </Row>
      {zeroRatesOf({ hourlyRate: hourlyRate.value, kmRate: kmRate.value }).map((rate) => (
        <Notice key={rate} text={text.zeroRates[rate]} />
      ))}
    </Card>
  );
});
