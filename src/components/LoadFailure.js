import { strings } from '../i18n/strings';
import { Notice } from './Notice';

/** A read that failed is never shown as an empty log. */
export function LoadFailure({ query }) {
  if (!query.failed) return null;
  const action = { label: strings.common.retry, onPress: query.retry };
  return <Notice tone="red" text={strings.errors.notLoaded} action={action} />;
}
