import { View } from 'react-native';

import { AppText } from './AppText';

export function Figure({ label, value, tone, variant = 'figure', testID, ...text }) {
  return (
    <View accessible>
      <AppText centred {...text} {...{ variant, tone, testID }}>
        {value}
      </AppText>
      <AppText centred {...text} variant="caption" tone="muted">
        {label}
      </AppText>
    </View>
  );
}
