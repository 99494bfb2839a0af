import { StyleSheet } from 'react-native';

import { Figure } from '../../components/Figure';
import { kmOf } from '../../components/figures';
import { Row } from '../../components/Row';
import { cappedText, space } from '../../constants/theme';
import { useMoney } from '../../hooks/useMoney';
import { strings } from '../../i18n/strings';

/** What Save will store. `pay` is undefined while the form has an error. */
export function FooterFigures({ pay, isRunning }) {
  const money = useMoney();
  const { unknown } = strings.common;
  const look = { centred: false, variant: 'section', ...cappedText };
  return (
    <Row wraps style={styles.figures}>
      <Figure
        {...look}
        tone="green"
        testID="earnings"
        label={isRunning ? strings.shift.earningsSoFar : strings.figures.earnings}
        value={pay ? money.amount(pay.cents) : unknown}
      />
      <Figure
        {...look}
        tone="amber"
        testID="footer-km"
        label={strings.figures.km}
        value={pay ? kmOf(pay) : unknown}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { columnGap: space.md, rowGap: 0 } });
