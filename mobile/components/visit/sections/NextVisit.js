import { StyleSheet } from "react-native";
import { useOpen } from "../../../hooks/useOpen.js";
import { useVisits } from "../../../hooks/useVisits.js";
import { space } from "../../../styles/theme.js";
import { Button } from "../../common/Button.js";
import { Card, RowCard } from "../../common/Card.js";
import { Row } from "../../common/Row.js";
import { VisitSummary } from "../elements/VisitSummary.js";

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
      <VisitSummary visit={next} />
      {visits.length > 1 && (
        <Button kind="quiet" label={`All ${visits.length} visits`} onPress={openAll} style={styles.foot} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  foot: { marginBottom: -space.s, marginTop: -space.xs },
});
