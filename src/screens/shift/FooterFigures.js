import { StyleSheet } from 'react-native';

import { Figure } from '../../components/Figure';
import { hoursOf, kmOf } from '../../components/figures';
import { Row } from '../../components/Row';
import { cappedText } from '../../constants/theme';
import { useMoney } from '../../hooks/useMoney';
import { strings } from '../../i18n/strings';

const { figures, shift: text } = strings;

/** Shows what Save will store. `pay` is undefined while the form has an error. */
export function FooterFigures({ pay }) {
  const money = useMoney();
  const look = (format) => ({
    value: pay ? format(pay) : strings.common.unknown,
    centred: false,
    variant: 'strong',
    ...cappedText,
  });
  const earningsOf = ({ cents }) => money.amount(cents);
  return (
    <Row wraps style={styles.figures}>
      <Figure tone="blue" testID="footer-hours" label={text.paidHours} {...look(hoursOf)} />
      <Figure tone="amber" testID="footer-km" label={figures.km} {...look(kmOf)} />
      <Figure tone="green" testID="earnings" label={figures.earnings} {...look(earningsOf)} />
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { justifyContent: 'space-between', rowGap: 0 } });
