import { strings } from '../i18n/strings';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

export function PurchaseProgress({ waiting, problem }) {
  if (waiting) return <Spinner label={strings.pro.waiting} />;
  return problem && <Notice text={problem} />;
}
