import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';

export function Spinner({ label }) {
  return <ActivityIndicator size="large" color={useTheme().palette.blue} aria-label={label} />;
}
