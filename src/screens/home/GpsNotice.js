import { Notice } from '../../components/Notice';
import { useGpsStatus } from '../../hooks/useGpsStatus';
import { useLocationPrompts } from '../../hooks/useLocationPrompts';
import { strings } from '../../i18n/strings';

const { gps } = strings;

/** The prompt that can put each cause right. */
const REMEDIES = {
  undetermined: 'foreground',
  foregroundOnly: 'always',
  denied: 'settings',
  approximate: 'settings',
  off: 'settings',
};

export function GpsNotice({ shift }) {
  const cause = useGpsStatus(shift, 'cause');
  const prompts = useLocationPrompts();
  const prompt = REMEDIES[cause];
  const action = prompt &&
    prompts.offers(prompt) && { label: gps.prompts[prompt], onPress: () => prompts.ask(prompt) };
  return cause && <Notice text={gps.causes[cause]} action={action} />;
}
