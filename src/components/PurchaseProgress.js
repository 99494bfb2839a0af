import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';

import { strings } from '../i18n/strings';
import { Notice } from './Notice';

export function PurchaseProgress({ waiting, problem }) {
  const color = useTheme().palette.blue;
  if (waiting)
    return <ActivityIndicator size="large" color={color} aria-label={strings.pro.waiting} />;
  return problem && <Notice text={problem} />;
}
