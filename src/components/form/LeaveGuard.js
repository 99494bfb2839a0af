import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { DiscardDialog } from '../dialogs/DiscardDialog';

const askBeforeUnload = (event) => event.preventDefault();

/** Leaves the screen once its form is done, and asks before unsaved edits are dropped. */
export function LeaveGuard({ form, onDiscard }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  const unsaved = form.dirty && !form.done;

  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  useEffect(() => {
    if (form.done) navigation.goBack();
  }, [form.done, navigation]);

  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return undefined;
    window.addEventListener('beforeunload', askBeforeUnload);
    return () => window.removeEventListener('beforeunload', askBeforeUnload);
  }, [unsaved]);

  return (
    leaving && (
      <DiscardDialog
        onDiscard={() => {
          onDiscard?.();
          navigation.dispatch(leaving);
        }}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
