import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Fill, Row } from './Row';

export function CheckList({ items }) {
  return (
    <Card>
      {items.map((item) => (
        <Row key={item}>
          <Icon name="check-circle-outline" tone="green" />
          <Fill>
            <AppText>{item}</AppText>
          </Fill>
        </Row>
      ))}
    </Card>
  );
}
