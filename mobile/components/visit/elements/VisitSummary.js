import { StyleSheet, View } from "react-native";
import { listedPlace } from "../../../../core/content/lookup.js";
import { whereabouts } from "../../../../core/content/whereabouts.js";
import { whenText } from "../../../../core/visits/visitTime.js";
import { arrivalText, LETTER_REMINDER } from "../../../../core/visits/visitWords.js";
import { withCommas } from "../../../../core/words/phrases.js";
import { useContent } from "../../../hooks/useContent.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { useToday, useVisitPlan } from "../../../hooks/useVisits.js";
import { colours, ringRoom, space } from "../../../styles/theme.js";
import { SpareIcon } from "../../common/Icon.js";
import { Tappable } from "../../common/Tappable.js";
import { Strong, Words } from "../../common/Words.js";
import { VisitWarnings } from "./VisitWarnings.js";
import { VisitWay } from "./VisitWay.js";

/** A visit in brief: when and where, then the way there, then what to do before leaving. */
export function VisitSummary({ visit }) {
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
        label={withCommas("Your visit", when, name, where)}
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
        <SpareIcon name="chevron-right" colour={colours.muted} />
      </Tappable>
      {plan?.start && <Words bold>{arrivalText(plan, locale)}</Words>}
      {plan && <VisitWarnings plan={plan} />}
      {plan && <VisitWay plan={plan} />}
      {Boolean(place?.beforeYouCome) && <Reminder icon="bag-personal-outline" text={place.beforeYouCome} />}
      <Reminder icon="email-open-outline" text={LETTER_REMINDER} />
    </>
  );
}

function Reminder({ icon, text }) {
  return (
    <View style={styles.reminder}>
      <SpareIcon name={icon} size={22} />
      <Words tone="muted" style={styles.fill}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { ...ringRoom, flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  reminder: { flexDirection: "row", gap: 10, marginTop: space.xs },
});
