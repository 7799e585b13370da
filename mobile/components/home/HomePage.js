import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { outcomeWords } from "../../../core/updates/outcomeWords.js";
import { useMessages } from "../../hooks/useMessages.js";
import { useRequestedUpdate } from "../../hooks/useUpdates.js";
import { colours, space } from "../../styles/theme.js";
import { EmergencyLink } from "../common/EmergencyLink.js";
import { scrollingColumn } from "../common/Page.js";
import { BackToCar } from "../visit/sections/BackToCar.js";
import { NextVisit } from "../visit/sections/NextVisit.js";
import { AlertBanner } from "./sections/AlertBanner.js";
import { Masthead } from "./sections/Masthead.js";
import { PreviewNote } from "./sections/PreviewNote.js";
import { StatusBand } from "./sections/StatusBand.js";
import { Tiles } from "./sections/Tiles.js";

export function HomePage() {
  const { tell } = useMessages();
  const { checking, request } = useRequestedUpdate(result => tell(outcomeWords(result)));
  const pull = (
    <RefreshControl refreshing={checking} onRefresh={request} colors={[colours.brand]} tintColor={colours.brand} />
  );

  return (
    <View style={styles.page}>
      <StatusBand />
      <ScrollView refreshControl={pull}>
        <Masthead />
        <View style={[scrollingColumn.contentContainerStyle, styles.column]}>
          <PreviewNote />
          <EmergencyLink />
          <AlertBanner />
          <BackToCar />
          <NextVisit />
          <Tiles />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  column: { paddingTop: space.l },
});
