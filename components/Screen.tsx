import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";

import type { Query } from "@/lib/api/useApiQuery";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { createStyles } from "@/styles/theme";
import { space } from "@/styles/tokens";

import { FreshnessBanner } from "./FreshnessBanner";
import { ScreenFooter } from "./ScreenFooter";
import { useRefreshControl } from "./useRefreshControl";
import { useScreenInsets } from "./useScreenInsets";

/**
 * The largest fraction of the window height at which the footer stays above the keyboard. A taller
 * footer would cover the focused field.
 */
const MAX_STICKY_FOOTER_RATIO = 0.25;

interface ScreenProps extends PropsWithChildren {
  /** The queries that pull to refresh revalidates, and whose age the offline banner shows. */
  queries?: Query<unknown>[];
  /** Rendered above the offline banner, for example a tab's `LargeTitle`. */
  header?: ReactNode;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
}

/** A scrolling screen whose children are spaced like cards. A long list uses `ListScreen`. */
export function Screen({ queries = [], header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const refreshControl = useRefreshControl(queries);
  const [footerHeight, setFooterHeight] = useState(0);
  const { height } = useWindowDimensions();
  const isFooterSticky = !useCompactLayout() || footerHeight <= height * MAX_STICKY_FOOTER_RATIO;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={(isFooterSticky ? footerHeight : 0) + space.xl}
        contentInsetAdjustmentBehavior="automatic"
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: space.screen + (footer ? 0 : insets.scrollBottom) },
        ]}
      >
        {header}
        <FreshnessBanner queries={queries} />
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView enabled={isFooterSticky} offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.screen, paddingTop: space.md },
}));
