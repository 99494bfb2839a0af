import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../constants/theme';

// A browser reports a hidden screen's rows as empty, and its list as scrolled to the top. The list
// is not told, or it would lose its place.

function Cell({ onLayout, onFocusCapture, style, children }) {
  const onLayoutIfShown = (event) => event.nativeEvent.layout.width > 0 && onLayout(event);
  return (
    <View {...{ onFocusCapture, style }} onLayout={onLayoutIfShown}>
      {children}
    </View>
  );
}

function renderScroller({ onScroll, ...props }) {
  const onScrollIfShown = (event) =>
    event.nativeEvent.layoutMeasurement.width > 0 && onScroll(event);
  return <ScrollView {...props} onScroll={onScrollIfShown} />;
}

/** Draws only the rows near the screen. */
export function CardList(props) {
  return (
    <FlatList
      initialNumToRender={8}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      CellRendererComponent={Cell}
      renderScrollComponent={renderScroller}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.sm },
});
