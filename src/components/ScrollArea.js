import { createContext, useCallback, useRef } from 'react';
import { Platform, ScrollView, View } from 'react-native';

import { space } from '../constants/theme';

/** Lets a field ask to be scrolled into view: `reveal(node, { keep })`. */
export const RevealContext = createContext(() => {});

/** Keeps the field being typed in visible as the keyboard takes height away. */
export function ScrollArea({ children, ...props }) {
  const scroller = useRef(null);
  const content = useRef(null);
  const view = useRef({ top: 0, height: 0, kept: null });

  const reveal = useCallback((node, { keep } = {}) => {
    if (keep) view.current.kept = node;
    node?.measureLayout(content.current, (x, y, width, height) => {
      const { top, height: room } = view.current;
      // Text grows at a field's end, so that is the part to show of a tall one.
      const wanted = Math.max(Math.min(top, y - space.sm), y + height + space.sm - room);
      if (wanted !== top) scroller.current?.scrollTo({ y: Math.max(0, wanted), animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      // Lets a browser's keyboard scroll a page that has nothing else to focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        reveal(view.current.kept);
      }}
      {...props}
    >
      <View ref={content} collapsable={false}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
