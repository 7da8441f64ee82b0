import { useIsFocused } from "@react-navigation/native";
import { memo, type ReactElement, type ReactNode, type Ref } from "react";
import { FlatList, ScrollView, StyleSheet, View, type FlatListProps } from "react-native";

import { useEngine } from "../Providers/EngineProvider";
import { SIZE, usePalette } from "../Providers/Theme";
import { useWhileShown } from "../Providers/useWhileShown";
import { Notice } from "./Cards";
import { layout } from "./Layout";
import { type PageHeaderProps, PageHeader } from "./PageHeader";
import { ActivityBar } from "./Runs/ActivityBar";

interface PageProps extends Partial<PageHeaderProps> {
  /** Stays in view, under the title. */
  header?: ReactNode;
  /** A `PageScroll` or a `PageList`. */
  children: ReactNode;
  /** The bar at the foot, for the page's main action. */
  footer?: ReactNode;
  floating?: ReactNode;
  /** The run whose results the page shows itself, so that its end needs no toast. */
  shownRunId?: number;
}

export function Page(props: PageProps): ReactElement {
  const { title, target, back, header, children, footer, floating, shownRunId } = props;
  const palette = usePalette();
  const focused = useIsFocused();
  const unsavedReason = useWhileShown(useEngine().store.unsavedReason, (reason) => reason);
  return (
    <View style={styles.page}>
      {title !== undefined && <PageHeader title={title} target={target} back={back} />}
      {header}
      <View style={layout.fill}>
        {children}
        {/* Floats, so that a run's start or end moves no button under a finger. */}
        <View style={styles.overlay}>
          {unsavedReason !== undefined && (
            <Notice tone="bad" title="The latest results are not saved yet" text={unsavedReason} />
          )}
          {focused && <ActivityBar shownRunId={shownRunId} />}
          {floating}
        </View>
      </View>
      {footer !== undefined && (
        <View style={[styles.footer, { backgroundColor: palette.card }]}>{footer}</View>
      )}
    </View>
  );
}

export const PAGE_BODY = {
  keyboardShouldPersistTaps: "handled",
  // The room at the foot lets the last row scroll clear of what floats there.
  contentContainerStyle: { paddingHorizontal: SIZE.margin, paddingTop: 4, paddingBottom: 160 },
} as const;

export function PageScroll({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView ref={ref} {...PAGE_BODY} tabIndex={0}>
      <View style={layout.stack}>{children}</View>
    </ScrollView>
  );
}

type PageListProps<T> = Pick<
  FlatListProps<T>,
  "data" | "renderItem" | "keyExtractor" | "windowSize" | "ListFooterComponent"
> & {
  /** What stands above the rows. */
  children?: ReactNode;
};

/** A list measures its separators but not a flex gap, and would misplace far rows. */
const Gap = memo(
  function Gap(): ReactElement {
    return <View style={styles.gap} />;
  },
  () => true,
);

export function PageList<T>({ children, ...props }: PageListProps<T>): ReactElement {
  return (
    <FlatList
      {...PAGE_BODY}
      tabIndex={0}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={children ? <View style={styles.top}>{children}</View> : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: "100%", maxWidth: SIZE.column, alignSelf: "center" },
  overlay: {
    position: "absolute",
    left: SIZE.margin,
    right: SIZE.margin,
    bottom: 10,
    gap: 8,
    pointerEvents: "box-none",
  },
  gap: { height: SIZE.gap },
  top: { gap: 9, paddingBottom: 9 },
  footer: { paddingHorizontal: SIZE.margin, paddingVertical: 8, gap: 6 },
});
