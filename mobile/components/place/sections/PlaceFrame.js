import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { photoOf } from "../../../../core/places/linked.js";
import { useContent, useImageSource } from "../../../hooks/useContent.js";
import { colours, size, space } from "../../../styles/theme.js";
import { Badge } from "../../common/Icon.js";
import { PageFrame, scrollingColumn } from "../../common/Page.js";
import { Picture } from "../../common/Picture.js";
import { BAR_HEIGHT, PlaceBar } from "./PlaceBar.js";

/** The photo's share of the window's height, which leaves Directions in sight on a small phone. */
const PHOTO_SHARE = 0.25;

/** Scrolls its children under the place's photo or, where there is none, its category's badge. */
export function PlaceFrame({ place, children }) {
  const photo = photoOf(useContent(), place);
  const hasPhoto = useImageSource(photo) !== null;
  const height = Math.round(useWindowDimensions().height * PHOTO_SHARE);
  const [pastPhoto, setPastPhoto] = useState(false);
  const onScroll = ({ nativeEvent }) => setPastPhoto(nativeEvent.contentOffset.y > height - BAR_HEIGHT);
  const description = place.photo ? `Photo of ${place.name}` : "Photo of the building";

  return (
    <PageFrame>
      <View style={styles.fill}>
        <PlaceBar place={place} onPhoto={hasPhoto && !pastPhoto} />
        <ScrollView onScroll={onScroll} scrollEventThrottle={16}>
          {hasPhoto && <Picture path={photo} description={description} style={[styles.photo, { height }]} />}
          <View style={[scrollingColumn.contentContainerStyle, !hasPhoto && styles.underBar]}>
            {!hasPhoto && <Badge category={place.category} size={56} />}
            {children}
          </View>
        </ScrollView>
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  photo: {
    width: "100%",
    maxWidth: size.readingWidth,
    alignSelf: "center",
    marginBottom: space.m,
    backgroundColor: colours.line,
  },
  underBar: { paddingTop: BAR_HEIGHT },
});
