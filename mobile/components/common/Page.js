import { useNavigation, useRoute } from "@react-navigation/native";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { tabRootedAt } from "../../constants/tabs.js";
import { useBeside } from "../../hooks/useBeside.js";
import { letKeysScroll } from "../../hooks/useFocus.js";
import { useRoom } from "../../hooks/useRoom.js";
import { colours, size, space } from "../../styles/theme.js";
import { IconButton } from "./Button.js";
import { Heading } from "./Words.js";

/** About two lines on a phone. */
const LONGEST_FIXED_TITLE = 44;

/** Only one button in sight is called Back, so beside a screen that has its own, this one is Close. */
export function BackButton(props) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const beside = useBeside();
  const closes = beside && !tabRootedAt(beside);

  // On a tablet this screen may have its details open beside it. They leave with it.
  function leave() {
    const { routes } = navigation.getState();
    navigation.pop(routes.length - routes.findIndex(route => route.key === key));
  }

  return (
    <IconButton label={closes ? "Close" : "Back"} icon={closes ? "close" : "arrow-left"} onPress={leave} {...props} />
  );
}

function TitleBar({ title, action, style }) {
  const isRoot = tabRootedAt(useRoute().name);
  const { tight } = useRoom();
  return (
    <View style={[styles.header, tight && styles.wrapping, style]}>
      {!isRoot && <BackButton style={styles.back} />}
      <Heading level={1} size={isRoot ? "display" : "title"} style={styles.title}>
        {title}
      </Heading>
      {action}
    </View>
  );
}

/** A title is `fixed` above what scrolls, unless that would leave too little room. Then it is a bar to be `scrolled`. */
export function useTitle(title) {
  const { low, tight } = useRoom();
  const scrolls = low || tight || title.length > LONGEST_FIXED_TITLE;
  return scrolls ? { scrolled: <TitleBar title={title} style={styles.inColumn} /> } : { fixed: title };
}

/** The ground of a screen: clear of the status bar and the keyboard, with Back, its `title` and an `action` if given. */
export function PageFrame({ title, action, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: top }]}>
      {Boolean(title) && <TitleBar title={title} action={action} style={styles.column} />}
      {children}
    </KeyboardAvoidingView>
  );
}

/** A screen whose children scroll in one readable column. `scrolling` holds more props for its ScrollView. */
export function Page({ title, children, scrolling }) {
  const { fixed, scrolled } = useTitle(title);
  return (
    <PageFrame title={fixed}>
      <ScrollView {...scrollingColumn} {...scrolling}>
        {scrolled}
        {children}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colours.page },
  column: { width: "100%", maxWidth: size.readingWidth, alignSelf: "center" },
  header: { flexDirection: "row", alignItems: "center", minHeight: 64, padding: space.s },
  wrapping: { flexWrap: "wrap" },
  inColumn: { marginHorizontal: -space.l, marginTop: -space.xs, marginBottom: -space.s },
  back: { marginRight: -space.xs },
  title: { flexGrow: 1, flexShrink: 1, paddingLeft: space.s },
});

/** Props that give any ScrollView or FlatList the column of a Page. */
export const scrollingColumn = {
  keyboardShouldPersistTaps: "handled",
  onLayout: letKeysScroll,
  contentContainerStyle: [styles.column, { gap: space.m, padding: space.l, paddingTop: space.xs }],
};
