import { View } from "react-native";
import { indoorTimeWords, noWalkWords } from "../../../../core/routes/walkWords.js";
import { useContent } from "../../../hooks/useContent.js";
import { SwitchboardButton } from "../../common/SwitchboardButton.js";
import { Words } from "../../common/Words.js";
import { StepRow } from "../elements/StepRow.js";
import { Destination } from "./Destination.js";
import { WalkNotices } from "./WalkNotices.js";

/** The steps of a walk, or why there is none and whom to ring. A second tap on the `shownStep` shows the whole walk. */
export function WalkDetails({ walk, ends: { from, to }, at, visit, shownStep, onShowStep }) {
  const videos = useContent().videos.filter(video => video.fromPlaceId === from.ref && video.toPlaceId === to.ref);
  const notices = <WalkNotices walk={walk} to={to} at={at} visit={visit} />;

  if (!walk.found) {
    return (
      <>
        <Words>{noWalkWords(walk).text}</Words>
        <SwitchboardButton kind="main" />
        <Destination spot={to} />
        {notices}
      </>
    );
  }

  const indoorTime = indoorTimeWords(walk);
  return (
    <>
      {notices}
      <View>
        {walk.steps.map((step, index) => (
          <StepRow
            key={index}
            step={step}
            number={index + 1}
            shown={step === shownStep}
            onPress={() => onShowStep(step === shownStep ? null : step)}
          />
        ))}
      </View>
      {indoorTime !== "" && <Words tone="muted">{indoorTime}</Words>}
      <Destination spot={to} videos={videos} />
    </>
  );
}
