// Cuts the icon font and its name table, 1.5 MB together, down to the icons that `src` names.
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const subsetFont = require('subset-font');

const ROOT = join(__dirname, '..');
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const FONT = require.resolve(`${VENDOR}/Fonts/MaterialCommunityIcons.ttf`);
const NAMES = require.resolve(`${VENDOR}/glyphmaps/MaterialCommunityIcons.json`);
const OUTPUT = join(ROOT, 'assets', 'generated');

function quotedWords() {
  const source = readdirSync(join(ROOT, 'src'), { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(join(ROOT, 'src', file), 'utf8'));
  return new Set(source.join().match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
}

/** Writes the trimmed files, and returns their paths by the paths of the whole ones. */
module.exports = async function trimIconFont() {
  const words = quotedWords();
  const glyphs = Object.entries(require(NAMES)).filter(([name]) => words.has(name));
  const characters = String.fromCodePoint(...glyphs.map(([, code]) => code));
  const trimmed = { [FONT]: join(OUTPUT, 'icons.ttf'), [NAMES]: join(OUTPUT, 'icons.json') };
  mkdirSync(OUTPUT, { recursive: true });
  writeFileSync(trimmed[FONT], await subsetFont(readFileSync(FONT), characters));
  writeFileSync(trimmed[NAMES], JSON.stringify(Object.fromEntries(glyphs)));
  return trimmed;
};
