import { use, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { AppText } from '../AppText';
import { RevealContext } from '../ScrollArea';
import { useAnnouncement } from '../useAnnouncement';

/**
 * Puts an error, a warning or a hint under its field. Each new `attention` scrolls an error into
 * view, and the field stays in view while `focused`.
 */
export function FieldNote({ error, warning, hint, attention, focused, testID, children }) {
  const reveal = use(RevealContext);
  const node = useRef(null);

  useAnnouncement(error ?? warning);

  const revealError = useEffectEvent(() => error && reveal(node.current));
  useEffect(() => {
    if (attention) revealError();
  }, [attention]);

  useEffect(() => {
    if (!focused) return undefined;
    reveal(node.current, { keep: true });
    return () => reveal(null, { keep: true });
  }, [focused, reveal]);

  return (
    <View
      ref={node}
      collapsable={false}
      testID={testID}
      style={styles.field}
      onLayout={() => focused && reveal(node.current)}
    >
      {children}
      {(error || warning || hint) && (
        <AppText
          variant="caption"
          tone={error ? 'red' : warning ? 'amber' : 'muted'}
          role={error && 'alert'}
        >
          {error ?? warning ?? hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});
