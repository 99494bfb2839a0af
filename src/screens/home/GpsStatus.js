import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, useLineScale } from '../../components/AppText';
import { PlainDialog } from '../../components/dialogs/AppDialog';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { space, typeScale } from '../../constants/theme';
import { useGpsStatus } from '../../hooks/useGpsStatus';
import { MAY_DECLINE_FIRST, useLocationPrompts } from '../../hooks/useLocationPrompts';
import { strings } from '../../i18n/strings';
import { GpsChip } from './GpsChip';

const { gps } = strings;
const { always, skip } = strings.onboarding;

/** The prompt that can put each cause right. */
const REMEDIES = {
  undetermined: 'foreground',
  foregroundOnly: 'always',
  denied: 'settings',
  approximate: 'settings',
  off: 'settings',
};

/** Every cause fits two lines at up to this size, so the room for them never changes. */
const LARGEST_TEXT = 1.15;

/** The chip, and a line on why. Where there is a remedy, tapping either begins it. */
export function GpsStatus({ shift }) {
  const chip = useGpsStatus(shift, 'chip');
  const cause = useGpsStatus(shift, 'cause');
  const prompts = useLocationPrompts();
  const [isDisclosing, setDisclosing] = useState(false);
  const scale = useLineScale(LARGEST_TEXT);
  useAnnouncement(chip !== 'weak' && gps.chips[chip]);

  const prompt = REMEDIES[cause];
  const hasRemedy = prompt && prompts.offers(prompt);
  const Frame = hasRemedy ? Touchable : View;
  const line = { variant: 'caption', maxFontSizeMultiplier: LARGEST_TEXT };
  const minHeight = 2 * typeScale.caption.lineHeight * scale;
  const begin = () => (prompt === 'always' ? setDisclosing(true) : prompts.ask(prompt));

  function askForAlways() {
    setDisclosing(false);
    prompts.ask('always');
  }

  return (
    <>
      <Frame style={styles.status} {...(hasRemedy && { onPress: begin })}>
        <GpsChip chip={chip} />
        <AppText {...line} tone="muted" centred style={{ minHeight }}>
          <AppText {...line} tone="muted">
            {gps.causes[cause]}
          </AppText>
          {hasRemedy && ' '}
          {hasRemedy && (
            <AppText {...line} tone="blue" style={styles.remedy}>
              {gps.prompts[prompt]}
            </AppText>
          )}
        </AppText>
      </Frame>
      {isDisclosing && (
        <PlainDialog
          title={always.title}
          message={always.message}
          cancel={
            MAY_DECLINE_FIRST ? { label: skip, onPress: () => setDisclosing(false) } : undefined
          }
          confirm={{ label: strings.common.continue, onPress: askForAlways }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.xs },
  remedy: { fontFamily: typeScale.strong.fontFamily, textDecorationLine: 'underline' },
});
