import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { cappedText, radius, space, typeScale } from '../../constants/theme';
import { useLineScale } from '../AppText';

const INSET = space.sm + 2;
const LABEL_TOP = 6;

/** The outlined box of every field, with its label inside at the top. */
export function useFieldLook({ error, focused }) {
  const { palette } = useTheme();
  const labelScale = useLineScale(cappedText.maxFontSizeMultiplier);
  const tone = (error && 'red') || (focused && 'blue');
  return {
    labelProps: {
      variant: 'caption',
      tone: tone || 'muted',
      style: styles.label,
      numberOfLines: 1,
      ...cappedText,
    },
    box: {
      fontFamily: typeScale.value.fontFamily,
      fontSize: typeScale.value.fontSize,
      color: palette.text,
      backgroundColor: palette.bar,
      borderColor: palette[tone || 'border'],
      outlineColor: palette[tone || 'blue'],
      borderWidth: 1,
      borderStyle: 'solid',
      borderRadius: radius.cell,
      minHeight: 56,
      paddingTop: LABEL_TOP + typeScale.caption.lineHeight * labelScale,
      paddingBottom: LABEL_TOP,
      paddingLeft: INSET,
      paddingRight: INSET,
    },
  };
}

const styles = StyleSheet.create({
  // Laid over the box, so that a tap on the label is a tap on the field.
  label: {
    position: 'absolute',
    top: LABEL_TOP,
    left: INSET + 1,
    right: INSET,
    pointerEvents: 'none',
  },
});
