import { strings } from '../i18n/strings';
import { AppText } from './AppText';

/** `share` runs from 0 to 1. */
export const Progress = ({ share }) => (
  <AppText centred tone="muted" testID="progress">
    {strings.common.progress(Math.round(100 * share))}
  </AppText>
);
