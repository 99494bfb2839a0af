// Finds what a worker could not read or tap among the boxes that `layout.js` computes.
import { TARGET } from '../../src/constants/theme';
import { wrap } from './textSize';

/** Less than this is lost when a phone rounds to its pixels. */
const HAIR = 0.5;

/** A dialog may scroll only once it takes this share of the height between the system's bars. */
const FULL_DIALOG = 0.9;

const lineage = (box) => (box ? [box, ...lineage(box.parent)] : []);
const bottomOf = ({ top, height }) => top + height;
const rightOf = ({ left, width }) => left + width;
const scrollerOf = (box) => lineage(box.parent).find(({ content }) => content);

export const textOf = ({ words }) => words?.map(({ text }) => text).join('');
export const nameOf = (box) =>
  textOf(box) ?? box.props.accessibilityLabel ?? box.props['aria-label'];

/** The backdrop behind a dialog is meant to lie under the system's bars. */
const isControl = ({ element, props }) =>
  element.type === 'TextInput' || (props.onClick && props.testID !== 'modal-backdrop');

/** How much of a box lies below its scroll view's edge until that is scrolled. */
export const belowFold = (box) => Math.max(0, bottomOf(box) - bottomOf(scrollerOf(box)));

function spillsOut(box) {
  // Scrolling brings a box into its scroll view, which then has to fit in its place.
  let shown = box;
  return lineage(box).some(({ style, parent: outer }) => {
    // An overlay takes no room in its parent, which hides it only when told to clip.
    if (!outer || (style.position === 'absolute' && !outer.style?.overflow)) return false;
    if (outer.content) shown = outer;
    const across = Math.max(outer.left - box.left, rightOf(box) - rightOf(outer));
    const down = Math.max(outer.top - shown.top, bottomOf(shown) - bottomOf(outer));
    return Math.max(across, down) > HAIR;
  });
}

function isUnderBars(box, { height, top, bottom }) {
  const scroller = scrollerOf(box);
  const travel = scroller ? belowFold(scroller.content) : 0;
  return box.top < top - HAIR || bottomOf(box) - travel > height - bottom + HAIR;
}

function textFaults(box, mayShorten) {
  const { broken, height, isShortened } = wrap(box.words, box.width, box.props.numberOfLines);
  if (isShortened) return [!mayShorten.includes(textOf(box)) && 'ends in an ellipsis'];
  return [
    height > box.height + HAIR && 'loses lines',
    ...broken.map((word) => `breaks inside "${word}"`),
  ];
}

function controlFaults(box) {
  const room = Math.min(box.width, box.height, scrollerOf(box)?.height ?? Infinity);
  return [room < TARGET - HAIR && 'has too little room for a thumb'];
}

function scrollerFaults(box, { height, top, bottom }) {
  const sheet = lineage(box).find(({ props }) => props.testID === 'modal-surface');
  const hasRoomLeft = sheet?.height < FULL_DIALOG * (height - top - bottom);
  return [hasRoomLeft && belowFold(box.content) > HAIR && 'is cut short'];
}

/** Returns a sentence for each fault. `mayShorten` lists the texts that can end in an ellipsis. */
export function faultsIn(boxes, display, mayShorten) {
  return boxes.flatMap((box) => {
    const matters = box.words || isControl(box) || box.props.testID === 'picker-wheel';
    return [
      matters && spillsOut(box) && 'is cut off',
      matters && isUnderBars(box, display) && 'is off screen',
      box.words && textFaults(box, mayShorten),
      isControl(box) && controlFaults(box),
      box.content && scrollerFaults(box, display),
    ]
      .flat()
      .filter(Boolean)
      .map((fault) => `"${lineage(box).map(nameOf).find(Boolean)}" ${fault}`);
  });
}
