import { StyleSheet } from 'react-native';

import { radius, space } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

export function Banner({ icon, title, message }) {
  return (
    <Card tint="blue" style={styles.banner}>
      <Icon name={icon} tone="blue" size={48} />
      <AppText variant="title" tone="blue" role="heading" aria-level={2} centred>
        {title}
      </AppText>
      <AppText centred>{message}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: space.sm, borderRadius: radius.prominent },
});
