import { useNavigation, useRoute } from "@react-navigation/native";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { tabRootedAt } from "../../constants/tabs.js";
import { colours, size, space } from "../../styles/theme.js";
import { IconButton } from "./Button.js";
import { Heading } from "./Words.js";

export function BackButton(props) {
  const navigation = useNavigation();
  const { key } = useRoute();

  // On a tablet this screen may have its details open beside it. They leave with it.
  function leave() {
    const { routes } = navigation.getState();
    navigation.pop(routes.length - routes.findIndex(route => route.key === key));
  }

  return <IconButton label="Back" icon="arrow-left" onPress={leave} {...props} />;
}

/** The ground of a screen: clear of the status bar and the keyboard, with Back, its `title` and an `action` if given. */
export function PageFrame({ title, action, children }) {
  const { top } = useSafeAreaInsets();
  const isRoot = tabRootedAt(useRoute().name);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: top }]}>
      {Boolean(title) && (
        <View style={[styles.column, styles.header, isRoot && styles.rootHeader]}>
          {!isRoot && <BackButton />}
          <Heading level={1} size={isRoot ? "display" : "title"} style={styles.title}>
            {title}
          </Heading>
          {action}
        </View>
      )}
      {children}
    </KeyboardAvoidingView>
  );
}

/** A screen whose children scroll in one readable column. `scrolling` holds more props for its ScrollView. */
export function Page({ children, scrolling, ...frame }) {
  return (
    <PageFrame {...frame}>
      <ScrollView {...scrollingColumn} {...scrolling}>
        {children}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colours.page },
  column: { width: "100%", maxWidth: size.readingWidth, alignSelf: "center" },
  header: { flexDirection: "row", alignItems: "center", gap: space.xs, minHeight: 64, padding: space.s },
  rootHeader: { paddingLeft: space.l },
  title: { flex: 1 },
});

/** Props that give any ScrollView or FlatList the column of a Page. */
export const scrollingColumn = {
  keyboardShouldPersistTaps: "handled",
  contentContainerStyle: [styles.column, { gap: space.m, padding: space.l, paddingTop: space.xs }],
};
