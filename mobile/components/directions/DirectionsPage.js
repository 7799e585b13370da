import { hasWalks } from "../../../core/routes/network.js";
import { useContent } from "../../hooks/useContent.js";
import { useWalkEnds } from "../../hooks/useWalkEnds.js";
import { EndQuestion } from "./sections/EndQuestion.js";
import { NoPaths } from "./sections/NoPaths.js";
import { WalkView } from "./sections/WalkView.js";

export function DirectionsPage() {
  const content = useContent();
  const { ends, question, mine, change, swap } = useWalkEnds();

  if (!hasWalks(content)) return <NoPaths to={ends.to} />;
  if (question) return <EndQuestion key={question.end} question={question} mine={mine} />;
  return <WalkView ends={ends} position={mine.position} onChange={change} onSwap={swap} />;
}
