import { listedPlace } from "../../../../core/content/lookup.js";
import { hasWalks } from "../../../../core/routes/network.js";
import { visitClock, whenText } from "../../../../core/visits/visitTime.js";
import { dotted } from "../../../../core/words/phrases.js";
import { useContent } from "../../../hooks/useContent.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { useParkedCar } from "../../../hooks/useParkedCar.js";
import { useToday } from "../../../hooks/useVisits.js";
import { IconButton } from "../../common/Button.js";
import { RowCard } from "../../common/Card.js";
import { Row } from "../../common/Row.js";
import { Strong } from "../../common/Words.js";

const TITLE = "Back to my car";

/** Says when the car was left as well as where, so that last month's car park is not taken for today's. */
export function BackToCar() {
  const content = useContent();
  const locale = useLocale();
  const today = useToday();
  const open = useOpen();
  const { car, forget } = useParkedCar();
  if (!car) return null;

  const carPark = listedPlace(content, car.placeId);
  const when = whenText(visitClock(content, Date.parse(car.parkedAt)), today, locale);
  const line = dotted(carPark?.name ?? `${car.name} (no longer listed)`, when);
  const showWay = () =>
    hasWalks(content) ? open("Directions", { to: car.placeId }) : open("Map", { show: car.placeId });

  return (
    <RowCard>
      <Row
        icon="car"
        title={<Strong>{TITLE}</Strong>}
        lines={[line]}
        label={`${TITLE}, ${line}`}
        onPress={carPark && showWay}
      >
        <IconButton label="Forget where I parked" icon="close" onPress={forget} />
      </Row>
    </RowCard>
  );
}
