import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { COLUMN, RADIUS, SPACE } from "../theme/tokens";
import { styleHook } from "../theme/usePalette";
import { Stack } from "./Flow";
import { SectionTitle } from "./Row";
import { useBottomClearance } from "./Screen";

type Line<T> = { title: string } | { item: T; first: boolean; last: boolean };

interface Props<T> extends Pick<FlashListProps<T>, "onEndReached" | "onLoad"> {
  sections: { title?: string; items: readonly T[] }[];
  keyOf(item: T): string;
  renderRow(item: T): ReactElement;
  header?: ReactNode;
  empty?: ReactNode;
}

const linesOf = <T,>(sections: Props<T>["sections"]) =>
  sections.reduce<Line<T>[]>(
    (lines, { title, items }) =>
      lines.concat(
        title && items.length > 0 ? [{ title }] : [],
        items.map((item, index) => ({
          item,
          first: index === 0,
          last: index === items.length - 1,
        })),
      ),
    [],
  );

/** A `RowGroup` of any length: only the rows in view are drawn. It is its screen's scrolling body. */
export const RowList = <T,>({
  sections,
  keyOf,
  renderRow,
  header,
  empty,
  ...rest
}: Props<T>) => {
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  return (
    <FlashList
      {...rest}
      data={linesOf(sections)}
      keyExtractor={(line) => ("title" in line ? line.title : keyOf(line.item))}
      getItemType={(line) => ("title" in line ? "title" : "row")}
      renderItem={({ item: line }) => (
        <View style={styles.column}>
          {"title" in line ? (
            <View style={styles.title}>
              <SectionTitle>{line.title}</SectionTitle>
            </View>
          ) : (
            <View
              style={[
                styles.cell,
                line.first && styles.first,
                line.last && styles.last,
              ]}
            >
              {renderRow(line.item)}
            </View>
          )}
        </View>
      )}
      ListHeaderComponent={
        <Stack style={[styles.column, styles.header]}>{header}</Stack>
      }
      ListEmptyComponent={<View style={styles.column}>{empty}</View>}
      contentContainerStyle={{ paddingBottom }}
      // A new first row should come into view, not push the list's start out of it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
    />
  );
};

const useStyles = styleHook((palette) => ({
  column: { ...COLUMN, paddingHorizontal: SPACE.lg },
  header: { paddingBottom: SPACE.md },
  title: { paddingVertical: SPACE.sm },
  cell: {
    overflow: "hidden",
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
