import { StyleSheet, View } from "react-native";
import { alertDates } from "../../../../core/alerts/alertDates.js";
import { placesNamedBy } from "../../../../core/content/lookup.js";
import { withCommas } from "../../../../core/words/phrases.js";
import { useContent } from "../../../hooks/useContent.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { colours, radius, ringRoom, space } from "../../../styles/theme.js";
import { Card } from "../../common/Card.js";
import { Chip, Wrap } from "../../common/Chip.js";
import { SpareIcon } from "../../common/Icon.js";
import { Tappable } from "../../common/Tappable.js";
import { Strong, Words } from "../../common/Words.js";

export function AlertCard({ alert, isNew }) {
  const content = useContent();
  const open = useOpen();
  const dates = alertDates(content, alert, useLocale());
  const places = placesNamedBy(content, alert);

  return (
    <Card style={isNew && styles.unread}>
      <Tappable
        label={withCommas(alert.title, isNew && "New", dates, alert.body)}
        onPress={() => open("Alert", { id: alert.id })}
        style={styles.summary}
      >
        <View style={styles.line}>
          <Words size="heading" style={styles.fill}>
            {alert.title}
          </Words>
          <SpareIcon name="chevron-right" colour={colours.muted} />
        </View>
        <View style={styles.line}>
          {isNew && <View style={styles.dot} />}
          <Words tone="muted" style={styles.fill}>
            {isNew && <Strong tone="brand">New</Strong>}
            {isNew && " · "}
            {dates}
          </Words>
        </View>
        {Boolean(alert.body) && <Words>{alert.body}</Words>}
      </Tappable>
      {places.length > 0 && (
        <Wrap>
          {places.map(({ id, name, category }) => (
            <Chip key={id} label={name} category={category} onPress={() => open("Place", { id })} />
          ))}
        </Wrap>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  unread: { backgroundColor: colours.alertWash, borderColor: colours.alertLine },
  summary: { ...ringRoom, gap: space.xs },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  fill: { flex: 1 },
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colours.brand },
});
