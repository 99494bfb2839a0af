import { activityIcon } from '../constants/icons';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Fill, Row } from './Row';

export function ActivityLine({ activity, label, time, warning, children }) {
  return (
    <Row testID="activity">
      <Icon name={activityIcon(activity.activityTypeId)} tone="blue" />
      <Fill>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="caption" tone="muted">
          {time}
        </AppText>
        {warning && (
          <AppText variant="caption" tone="amber">
            {warning}
          </AppText>
        )}
        {activity.note !== '' && <AppText>{activity.note}</AppText>}
      </Fill>
      {children}
    </Row>
  );
}
