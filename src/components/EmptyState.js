import { StyleSheet, View } from 'react-native';

import { space } from '../constants/theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function EmptyState({ icon, title, message, action }) {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={48} />
      <AppText variant="section" centred>
        {title}
      </AppText>
      <AppText tone="muted" centred>
        {message}
      </AppText>
      {action && <ActionButton mode="filled" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.md, padding: space.md, paddingTop: space.xxl },
});
