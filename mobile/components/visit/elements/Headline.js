import { View } from "react-native";
import { Heading, Words } from "../../common/Words.js";

/** The place that a visit is to, and a line about it. */
export function Headline({ title, text }) {
  return (
    <View>
      <Heading size="title" tone="brand">
        {title}
      </Heading>
      {text !== "" && <Words size="lead">{text}</Words>}
    </View>
  );
}
