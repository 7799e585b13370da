import { StyleSheet, View } from "react-native";
import { listedPlace } from "../../../../core/content/lookup.js";
import { whereabouts } from "../../../../core/content/whereabouts.js";
import { whenText } from "../../../../core/visits/visitTime.js";
import { arrivalText, LETTER_REMINDER } from "../../../../core/visits/visitWords.js";
import { useContent } from "../../../hooks/useContent.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { useToday, useVisitPlan, useVisits } from "../../../hooks/useVisits.js";
import { colours, space } from "../../../styles/theme.js";
import { Button } from "../../common/Button.js";
import { Card, RowCard } from "../../common/Card.js";
import { Icon } from "../../common/Icon.js";
import { Row } from "../../common/Row.js";
import { Tappable } from "../../common/Tappable.js";
import { Strong, Words } from "../../common/Words.js";
import { VisitWarnings } from "../elements/VisitWarnings.js";
import { VisitWay } from "../elements/VisitWay.js";

/** The next visit, on Home. When all are over, a row still leads to them, so that they can be deleted. */
export function NextVisit() {
  const { visits, next } = useVisits();
  const open = useOpen();
  const openAll = () => open("Visits");

  if (!next) {
    return (
      <RowCard>
        {visits.length > 0 && (
          <Row icon="calendar" title="Your visits" lines={["None coming up"]} mark="chevron-right" onPress={openAll} />
        )}
      </RowCard>
    );
  }
  return (
    <Card>
      <Summary visit={next} />
      {visits.length > 1 && (
        <Button kind="quiet" label={`All ${visits.length} visits`} onPress={openAll} style={styles.foot} />
      )}
    </Card>
  );
}

function Summary({ visit }) {
  const content = useContent();
  const locale = useLocale();
  const open = useOpen();
  const plan = useVisitPlan(visit);
  const place = listedPlace(content, visit.placeId);
  const when = whenText(visit, useToday(), locale);
  const { name } = place ?? visit;
  const where = place ? whereabouts(content, place) : "";

  return (
    <>
      <Tappable
        label={["Your visit", when, name, where].filter(Boolean).join(", ")}
        onPress={() => open("Visit", { id: visit.id })}
        style={styles.head}
      >
        <View style={styles.fill}>
          <Words tone="muted">
            Your visit · <Strong tone="brand">{when}</Strong>
          </Words>
          <Words size="title">{name}</Words>
          {where !== "" && <Words>{where}</Words>}
        </View>
        <Icon name="chevron-right" colour={colours.muted} />
      </Tappable>
      {plan && <VisitWarnings warnings={plan.warnings} />}
      <Point icon="clock-outline" text={plan && arrivalText(plan, locale)} bold />
      <Point icon="bag-personal-outline" text={place?.beforeYouCome} tone="muted" />
      <Point icon="email-open-outline" text={LETTER_REMINDER} tone="muted" />
      {plan && <VisitWay plan={plan} />}
    </>
  );
}

function Point({ icon, text, ...words }) {
  if (!text) return null;
  return (
    <View style={styles.point}>
      <Icon name={icon} size={22} />
      <Words style={styles.fill} {...words}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center", marginBottom: space.xs },
  fill: { flex: 1 },
  point: { flexDirection: "row", gap: 10 },
  foot: { marginBottom: -space.s, marginTop: -space.xs },
});
