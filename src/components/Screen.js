import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cappedText, column, space, TARGET } from '../constants/theme';
import { strings } from '../i18n/strings';
import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { IconAction } from './IconAction';
import { ScrollArea } from './ScrollArea';

function Header({ title, subtitle, onBack, action }) {
  return (
    <View style={[styles.header, action && styles.withAction]}>
      <View style={styles.slot}>
        {onBack && (
          <IconAction icon="arrow-left" tone="text" label={strings.common.back} onPress={onBack} />
        )}
      </View>
      <View accessible role="heading" aria-level={1} style={styles.fill}>
        <AppText variant="title" centred numberOfLines={subtitle && 1} {...cappedText}>
          {title}
        </AppText>
        {subtitle && (
          <AppText tone="muted" centred {...cappedText}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.slot}>{action}</View>
    </View>
  );
}

/**
 * A page of cards. `footer` stays above the keyboard. With `scrolls` off, the children bring their
 * own list.
 */
export function Screen({ footer, isTab, scrolls = true, children, ...header }) {
  const { title, onBack } = header;
  const { palette } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  // On a tab, the tab bar already keeps clear of the home bar.
  const paddingBottom = (footer || onBack) && !isTab ? bottom : 0;
  return (
    <View style={[styles.fill, { backgroundColor: palette.page, paddingBottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, column]}>
        <View style={{ height: top }} />
        {title && <Header {...header} />}
        {scrolls ? (
          <ScrollArea>
            <FadeIn style={[styles.cards, title && styles.underHeader]}>{children}</FadeIn>
          </ScrollArea>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={[styles.footer, { borderColor: palette.divider }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  withAction: { paddingHorizontal: space.md },
  slot: { width: TARGET, minHeight: TARGET },
  cards: { padding: space.md, gap: space.md },
  underHeader: { paddingTop: space.xs },
  footer: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    gap: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
