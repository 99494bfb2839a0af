// Hands a React Native style to a Yoga node.
import { nodeRequire } from './nodeRequire';

const { Align, Display, Edge, FlexDirection, Gutter, Justify, Overflow, PositionType, Wrap } =
  nodeRequire('yoga-layout/load');

const pascal = (name) => name.replace(/(?:^|-)(.)/g, (_, letter) => letter.toUpperCase());

const SIZES = 'width height minWidth minHeight maxWidth maxHeight aspectRatio';
const FLEX = 'flex flexGrow flexShrink flexBasis';
const SIDES = ['Top', 'Bottom', 'Left', 'Right', 'Start', 'End'];
const KEYWORDS = {
  alignContent: Align,
  alignItems: Align,
  alignSelf: Align,
  display: Display,
  flexDirection: FlexDirection,
  flexWrap: { ...Wrap, Nowrap: Wrap.NoWrap },
  justifyContent: Justify,
  overflow: Overflow,
};

const setters = {
  position: (node, value) => node.setPositionType(PositionType[pascal(value)]),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
};
for (const name of `${SIZES} ${FLEX}`.split(' ')) {
  const method = `set${pascal(name)}`;
  setters[name] = (node, value) => node[method](value);
}
for (const [name, values] of Object.entries(KEYWORDS)) {
  const method = `set${pascal(name)}`;
  setters[name] = (node, value) => node[method](values[pascal(value)]);
}
for (const side of ['', 'Horizontal', 'Vertical', ...SIDES]) {
  const edge = Edge[side || 'All'];
  setters[`margin${side}`] = (node, value) => node.setMargin(edge, value);
  setters[`padding${side}`] = (node, value) => node.setPadding(edge, value);
  setters[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
}
for (const side of SIDES) {
  setters[side.toLowerCase()] = (node, value) => node.setPosition(Edge[side], value);
}

export function applyStyle(node, style) {
  for (const [name, value] of Object.entries(style)) {
    if (value !== undefined && value !== null) setters[name]?.(node, value);
  }
}
