import { Notice } from '../../components/Notice';
import { useGpsStatus } from '../../hooks/useGpsStatus';
import { strings } from '../../i18n/strings';
import {
  canOpenLocationSettings,
  openLocationSettings,
  requestAlwaysAccess,
  requestForegroundAccess,
} from '../../store/locationActions';

const { gps } = strings;

const inSettings = canOpenLocationSettings && {
  label: gps.openSettings,
  onPress: openLocationSettings,
};

const REMEDIES = {
  undetermined: { label: gps.allow, onPress: requestForegroundAccess },
  foregroundOnly: { label: gps.allowAlways, onPress: requestAlwaysAccess },
  denied: inSettings,
  approximate: inSettings,
  off: inSettings,
};

export function GpsNotice({ shift }) {
  const cause = useGpsStatus(shift, 'cause');
  return cause && <Notice text={gps.causes[cause]} action={REMEDIES[cause]} />;
}
