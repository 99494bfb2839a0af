// Lays the mounted app out with Yoga, the engine that React Native uses on a phone.
//
//   const phone = await openAppOn({ width: 375, height: 667, fontScale: 1, top: 20, bottom: 0 });
//   const boxes = await phone.layOut();      in drawing order, with nothing scrolled
//
// A box is { props, parent, left, top, width, height }, in points from the screen's corner. A text
// also has `words`, and a scroll view has `content`. Transforms and the keyboard are not modelled.
import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet, View } from 'react-native';

import { nodeRequire } from './nodeRequire';
import { openApp } from './phone';
import { wordsOf, wrap } from './textSize';
import { applyStyle } from './yogaStyle';

/** Jest's scroll view lacks the style that the real one starts from. */
const SCROLL_VIEW = { flexGrow: 1, flexShrink: 1, overflow: 'scroll' };

/** The size that iOS gives its date wheel. */
const WHEEL = { width: 320, height: 216 };

const MOST_PASSES = 10;

let Yoga;
let config;
beforeAll(async () => {
  Yoga = await nodeRequire('yoga-layout/load').loadYoga();
  config = Yoga.Config.create();
  // React Native keeps all of Yoga's old departures from CSS.
  config.setErrata(Yoga.ERRATA_ALL);
  config.setPointScaleFactor(0);
});

const viewsIn = (element) =>
  element.children.flatMap((child) => (typeof child.type === 'string' ? child : viewsIn(child)));

function styleOf({ type, props }, parent) {
  return StyleSheet.flatten([
    type === 'RCTScrollView' && SCROLL_VIEW,
    props.testID === 'picker-wheel' && WHEEL,
    parent.element?.type === 'RCTScrollView' && parent.props.contentContainerStyle,
    props.style,
  ]);
}

function addBoxes(boxes, element, parent) {
  const { type, props } = element;
  const style = styleOf(element, parent);
  if (style.display === 'none') return;

  const node = Yoga.Node.create(config);
  applyStyle(node, style);
  parent.node.insertChild(node, parent.node.getChildCount());
  const box = { element, props, style, parent, node };
  if (parent.element?.type === 'RCTScrollView') parent.content = box;
  boxes.push(box);

  if (type === 'Text' || type === 'TextInput') {
    const words = wordsOf(element);
    if (type === 'Text') box.words = words;
    const lines = type === 'Text' || props.multiline ? props.numberOfLines : 1;
    node.setMeasureFunc((width) => wrap(words, Number.isNaN(width) ? Infinity : width, lines));
  } else {
    for (const child of viewsIn(element)) addBoxes(boxes, child, box);
  }
}

function computeBoxes({ width, height }) {
  const display = { props: {}, left: 0, top: 0, width, height, node: Yoga.Node.create(config) };
  const boxes = [];
  for (const element of viewsIn(screen.UNSAFE_root)) addBoxes(boxes, element, display);
  display.node.calculateLayout(width, height, Yoga.DIRECTION_LTR);
  for (const box of boxes) {
    const { left: x, top: y, ...size } = box.node.getComputedLayout();
    box.layout = { x, y, width: size.width, height: size.height };
    Object.assign(box, box.layout, { left: box.parent.left + x, top: box.parent.top + y });
  }
  display.node.freeRecursive();
  return boxes;
}

const Icon = ({ size }) => <View style={{ width: size, height: size }} />;

/** `top` and `bottom` are the heights of the system's bars. */
export async function openAppOn({ width, height, fontScale, top, bottom }, options) {
  const window = { width, height, fontScale, scale: 2 };
  Dimensions.set({ window, screen: window });
  // Required here, so that it is the stand-in that `phone.js` has put in place.
  Object.assign(require('react-native-safe-area-context').initialWindowMetrics, {
    frame: { x: 0, y: 0, width, height },
    insets: { top, bottom, left: 0, right: 0 },
  });
  const standIns = { '@expo/vector-icons/MaterialCommunityIcons': Icon };
  const phone = await openApp({ ...options, standIns });
  const reported = new WeakMap();
  const hasNews = ({ element, props, layout }) =>
    props.onLayout && reported.get(element) !== JSON.stringify(layout);

  function report({ element, props, layout }) {
    reported.set(element, JSON.stringify(layout));
    props.onLayout({ nativeEvent: { layout }, persist() {} });
  }

  /** An `onLayout` can change what is drawn, so this repeats until none has anything to hear. */
  async function layOut() {
    for (let pass = 0; pass < MOST_PASSES; pass += 1) {
      const boxes = computeBoxes(window);
      const moved = boxes.filter(hasNews);
      if (moved.length === 0) return boxes;
      await phone.run(() => moved.forEach(report));
    }
    throw new Error('The layout never settles.');
  }

  return Object.assign(phone, { layOut });
}
