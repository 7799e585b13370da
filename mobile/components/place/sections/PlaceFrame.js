import { useState } from "react";
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { photoOf } from "../../../../core/places/linked.js";
import { useContent, useImageSource } from "../../../hooks/useContent.js";
import { useTablet } from "../../../hooks/useTablet.js";
import { colours, size, space } from "../../../styles/theme.js";
import { Badge } from "../../common/Icon.js";
import { PageFrame, scrollingColumn } from "../../common/Page.js";
import { Picture } from "../../common/Picture.js";
import { BAR_HEIGHT, PlaceBar } from "./PlaceBar.js";

/** The photo's share of the window's height, which leaves Directions in sight on a small phone. */
const PHOTO_SHARE = { phone: 0.25, tablet: 0.35 };
const BADGE_SIZE = 56;

/** Scrolls its children under the place's photo or, where there is none, its category's badge. */
export function PlaceFrame({ place, children }) {
  const photo = photoOf(useContent(), place);
  const hasPhoto = useImageSource(photo) !== null;
  const share = useTablet() ? PHOTO_SHARE.tablet : PHOTO_SHARE.phone;
  const height = Math.round(useWindowDimensions().height * share);
  const [scrolled, setScrolled] = useState(false);
  const titleMeetsBarAt = hasPhoto ? height - BAR_HEIGHT + space.l : BADGE_SIZE + space.l;
  const onScroll = ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > titleMeetsBarAt);
  const description = place.photo ? `Photo of ${place.name}` : "Photo of the building";

  return (
    <PageFrame>
      <View style={styles.fill}>
        <PlaceBar place={place} onPhoto={hasPhoto && !scrolled} named={scrolled} />
        <ScrollView style={styles.scroller} onScroll={onScroll} scrollEventThrottle={16}>
          {hasPhoto && <Picture path={photo} description={description} style={[styles.photo, { height }]} />}
          <View style={[scrollingColumn.contentContainerStyle, !hasPhoto && styles.underBar]}>
            {!hasPhoto && <Badge category={place.category} size={BADGE_SIZE} />}
            {children}
          </View>
        </ScrollView>
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Keeps whatever takes the focus from under the bar.
  scroller: Platform.select({ web: { scrollPaddingTop: BAR_HEIGHT + space.xs } }),
  photo: {
    width: "100%",
    maxWidth: size.readingWidth,
    alignSelf: "center",
    marginBottom: space.m,
    backgroundColor: colours.line,
  },
  underBar: { marginTop: BAR_HEIGHT },
});
