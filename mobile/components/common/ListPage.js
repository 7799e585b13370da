import { FlatList } from "react-native";
import { EmptyState } from "./EmptyState.js";
import { PageFrame, scrollingColumn } from "./Page.js";

/** A screen that is one list, drawn as it is scrolled. `empty` holds the props of its EmptyState. */
export function ListPage({ title, items, show, header, empty }) {
  return (
    <PageFrame title={title}>
      <FlatList
        {...scrollingColumn}
        data={items}
        renderItem={({ item, index }) => show(item, index)}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState {...empty} />}
      />
    </PageFrame>
  );
}
