// Measures and wraps text in the app's own font files.
import { PixelRatio, Platform, StyleSheet } from 'react-native';

import { BOLD } from '../../src/constants/theme';
import { nodeRequire } from './nodeRequire';

const open = (file) =>
  nodeRequire('fontkit').openSync(nodeRequire.resolve(`@expo-google-fonts/public-sans/${file}`));
const regular = open('400Regular/PublicSans_400Regular.ttf');
const bold = open('700Bold/PublicSans_700Bold.ttf');

/** A line may end after a space, a hyphen or a dash. */
const LINE_BREAKS = /(?<=[ \n–-])/;

/** Yoga holds sizes in 32 bits, so a width can come back a little smaller than it was measured. */
const FLOAT_ERROR = 0.01;

const knownWidths = new Map();

function widthInEms(font, text) {
  const key = `${font === bold} ${text}`;
  if (!knownWidths.has(key)) knownWidths.set(key, font.layout(text).advanceWidth / font.unitsPerEm);
  return knownWidths.get(key);
}

function wordsIn(text, { fontFamily, fontSize = 14, lineHeight, scales = true, cap = Infinity }) {
  const font = fontFamily === BOLD ? bold : regular;
  const scale = scales ? PixelRatio.getFontScale() : 1;
  const size = fontSize * Math.min(scale, cap);
  // Android's TextAttributeProps applies the cap to the letters only.
  const lineScale = Platform.OS === 'android' ? scale : Math.min(scale, cap);
  const ownHeight = (size * (font.ascent - font.descent)) / font.unitsPerEm;
  return text.split(LINE_BREAKS).map((word) => ({
    text: word,
    ink: size * widthInEms(font, word.trimEnd()),
    advance: size * widthInEms(font, word),
    height: lineHeight ? lineHeight * lineScale : ownHeight,
  }));
}

/** The words of a `Text` or a `TextInput`. A nested text inherits what it does not set. */
export function wordsOf(element, inherited = {}) {
  if (typeof element === 'string') return wordsIn(element, inherited);
  const { type, props } = element;
  const look =
    typeof type === 'string'
      ? {
          ...inherited,
          ...StyleSheet.flatten(props.style),
          scales: props.allowFontScaling ?? inherited.scales,
          cap: props.maxFontSizeMultiplier ?? inherited.cap,
        }
      : inherited;
  const children = type === 'TextInput' ? [props.value || ' '] : element.children;
  return children.flatMap((child) => wordsOf(child, look));
}

/** `broken` lists the words that are wider than `room`. */
export function wrap(words, room, mostLines) {
  const broken = [];
  let lines = 1;
  let used = 0;
  let widest = 0;
  for (const { text, ink, advance } of words) {
    // Text that wraps reports the whole width that it was offered, as it does on a phone.
    widest = Math.max(widest, Math.min(room, used + ink));
    if (used > 0 && used + ink > room + FLOAT_ERROR) [lines, used] = [lines + 1, 0];
    used += advance;
    if (ink > room + FLOAT_ERROR) {
      broken.push(text.trim());
      const fullLines = Math.min(text.length, Math.floor(ink / room));
      [lines, used] = [lines + fullLines, used - fullLines * room];
    }
    if (text.endsWith('\n')) [lines, used] = [lines + 1, 0];
  }
  const shown = Math.min(lines, mostLines || lines);
  const height = shown * Math.max(0, ...words.map((word) => word.height));
  return { width: widest, height, broken, isShortened: shown < lines };
}
