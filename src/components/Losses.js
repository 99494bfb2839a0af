import { strings } from '../i18n/strings';
import { Notice } from './Notice';

/** What damage keeps out of a copy of the log, if anything. */
export function Losses({ losses }) {
  const lost = Object.entries(losses).filter(([, count]) => count !== 0);
  const words = lost.map(([kind, count]) => strings.losses[kind](count));
  return lost.length > 0 && <Notice text={strings.losses.all(words)} />;
}
