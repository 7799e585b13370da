import { FlatList, StyleSheet, View } from "react-native";
import { useFirstFew } from "../../hooks/usePainted.js";
import { space } from "../../styles/theme.js";
import { EmptyState } from "./EmptyState.js";
import { PageFrame, scrollingColumn, useTitle } from "./Page.js";

/** A screen that is one list, drawn as it is scrolled. `empty` holds the props of its EmptyState. */
export function ListPage({ title, items, show, header, empty }) {
  const { fixed, scrolled } = useTitle(title);
  const top = (scrolled || header) && (
    <View style={styles.top}>
      {scrolled}
      {header}
    </View>
  );
  return (
    <PageFrame title={fixed}>
      <FlatList
        {...scrollingColumn}
        data={useFirstFew(items, 4)}
        renderItem={({ item, index }) => show(item, index)}
        ListHeaderComponent={top}
        ListEmptyComponent={<EmptyState {...empty} />}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.m },
});
