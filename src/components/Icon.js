import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

/**
 * Always decorative: the control or text beside it carries the meaning. Write each name whole, in
 * quotes, since release builds keep only the icons that they find named in `src`.
 */
export function Icon({ name, tone = 'muted', size = 24 }) {
  const color = useTheme().palette[tone];
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
