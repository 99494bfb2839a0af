import { useState } from 'react';

import { ActionButton } from './ActionButton';

/** Never deletes by itself: it shows `children(close)`, the dialog that asks. */
export function DeleteButton({ label, children }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionButton
        icon="delete-outline"
        tone="red"
        label={label}
        onPress={() => setAsking(true)}
      />
      {asking && children(() => setAsking(false))}
    </>
  );
}
