import { useEffect, useRef } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { radius, space } from '../../constants/theme';
import { strings } from '../../i18n/strings';
import { focusReaderOn } from '../../utils/announce';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Row, Share } from '../Row';
import { ScrollArea } from '../ScrollArea';
import { shielded } from '../TapShield';
import { countDialog } from './openDialogs';

/**
 * Every dialog is wrapped in this, and shown by being rendered. Its state then lives inside the
 * portal: props cross a portal one render late, which makes a text field's cursor jump.
 */
export const inPortal = (Content) =>
  function Portalled(props) {
    return (
      <Portal>
        <Content {...props} />
      </Portal>
    );
  };

/**
 * `confirm` and `cancel` are button props. Android's Back cancels, and so does a tap outside unless
 * the dialog `holdsInput`. One that `takesFocus` opens the keyboard itself.
 */
export function AppDialog({ title, message, confirm, cancel, holdsInput, takesFocus, children }) {
  const heading = useRef(null);
  const hasFocus = useRef(takesFocus);
  useEffect(countDialog, []);
  useEffect(() => {
    // The dialog makes room only for a keyboard that opens after it.
    if (!takesFocus) Keyboard.dismiss();
  }, [takesFocus]);

  // An effect would run before the phone has made the title's view.
  function focusOnce() {
    if (!hasFocus.current) focusReaderOn(heading.current);
    hasFocus.current = true;
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View style={styles.room}>
        <Dialog
          visible
          dismissable={Boolean(cancel) && !holdsInput}
          dismissableBackButton={Boolean(cancel)}
          onDismiss={cancel && shielded(cancel.onPress)}
          style={styles.dialog}
        >
          <View role="dialog" aria-modal aria-label={title} style={styles.body}>
            <ScrollArea style={styles.scroller}>
              <View style={styles.content}>
                <AppText
                  ref={heading}
                  variant="title"
                  role="heading"
                  aria-level={2}
                  onLayout={focusOnce}
                >
                  {title}
                </AppText>
                {message && <AppText tone="muted">{message}</AppText>}
                {children}
              </View>
            </ScrollArea>
            <Row wraps style={styles.actions}>
              {cancel && (
                <Share least={100}>
                  <ActionButton label={strings.common.cancel} {...cancel} />
                </Share>
              )}
              {confirm && (
                <Share least={100}>
                  <ActionButton mode="filled" {...confirm} />
                </Share>
              )}
            </Row>
          </View>
        </Dialog>
      </View>
    </KeyboardAvoidingView>
  );
}

/** For a dialog that holds no state of its own. */
export const PlainDialog = inPortal(AppDialog);

const styles = StyleSheet.create({
  room: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 420,
    // On iOS this is a share of the dialog's own outer view, so the margins set the limit.
    maxHeight: '100%',
    flexShrink: 1,
    marginHorizontal: 0,
    marginVertical: space.md,
    borderRadius: radius.prominent,
  },
  body: { flexShrink: 1, marginTop: space.md },
  scroller: { flexGrow: 0 },
  content: { paddingHorizontal: space.md, paddingBottom: space.xs, gap: space.sm + space.xs },
  actions: { padding: space.md, paddingTop: space.sm + space.xs },
});
