import { modeLabel, MODES } from "../../../core/content/categories.js";
import { useContent } from "../../hooks/useContent.js";
import { useOpen } from "../../hooks/useOpen.js";
import { Section } from "../common/Card.js";
import { ListPage } from "../common/ListPage.js";
import { SwitchboardButton } from "../common/SwitchboardButton.js";
import { StopCard } from "./elements/StopCard.js";

const EMPTY = {
  icon: "bus",
  title: "No stops are listed",
  text: "Ask the hospital which services stop nearby.",
  children: <SwitchboardButton />,
};
const HEADINGS = [...Object.values(MODES), modeLabel("")];
const rankOf = stop => HEADINGS.indexOf(modeLabel(stop.mode));

export function TransportPage() {
  const open = useOpen();
  const stops = [...useContent().transport].sort((a, b) => rankOf(a) - rankOf(b));

  function show(stop, index) {
    const card = <StopCard stop={stop} onPress={() => open("Stop", { id: stop.id })} />;
    const startsMode = index === 0 || rankOf(stops[index - 1]) !== rankOf(stop);
    return startsMode ? <Section title={modeLabel(stop.mode)}>{card}</Section> : card;
  }

  return <ListPage title="Public Transport" items={stops} show={show} empty={EMPTY} />;
}
