import { strings } from '../../i18n/strings';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Row, Share } from '../Row';
import { useAnnouncement } from '../useAnnouncement';

/** The Save button, with `children` beside it and the reason for a failed save above. */
export function FormFooter({ form, label = strings.common.save, childrenWidth, children }) {
  const { notSaved, checkFields } = strings.errors;
  const problem = form.refused ? checkFields : form.failed && notSaved;
  useAnnouncement(problem);
  return (
    <>
      {problem && (
        <AppText tone="red" role="alert">
          {problem}
        </AppText>
      )}
      <Row>
        {children && (
          <Share least={childrenWidth} style={{ flexShrink: 1 }}>
            {children}
          </Share>
        )}
        <Share least={childrenWidth && 70}>
          <ActionButton mode="filled" label={label} {...form.submitButton} />
        </Share>
      </Row>
    </>
  );
}
