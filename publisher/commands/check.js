import { counted } from "../../core/words/phrases.js";
import { closureLines } from "../campus/closures.js";
import { examine } from "../campus/examine.js";
import { errorsIn, printable, problemText } from "../campus/problems.js";
import { readCampus } from "../campus/readCampus.js";
import { Refusal } from "../refusal.js";

export async function run(dir) {
  const at = Date.now();
  const { content, problems } = await readCampus(dir, { at, examine });
  const sections = [content ? closureLines(content, at) : [], problems.map(problemText)];
  for (const lines of sections.filter(section => section.length)) console.log(`${lines.join("\n")}\n`);

  const errors = errorsIn(problems).length;
  const advice = problems.length - errors;
  const withAdvice = advice ? `, with ${counted(advice, "piece of advice", "pieces of advice")}` : "";
  if (errors) throw new Refusal(`${counted(errors, "error")} to mend before publishing${withAdvice}.`);
  const size = `${counted(content.places.length, "place")} and ${counted(content.buildings.length, "building")}`;
  console.log(printable(`${content.campusName} (${size}) is ready to publish${withAdvice}.`));
}
