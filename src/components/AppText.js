import { Text, useTheme } from 'react-native-paper';

/** `tone` names a colour of the palette. */
export function AppText({ variant = 'body', tone = 'text', centred, style, ...props }) {
  const color = useTheme().palette[tone];
  const look = centred ? { color, textAlign: 'center' } : { color };
  return <Text variant={variant} style={[look, style]} {...props} />;
}
