import { counted } from "../../core/words/phrases.js";
import { errorsIn, printable, problemText } from "../campus/problems.js";
import { readCampus } from "../campus/readCampus.js";
import { Refusal } from "../refusal.js";

export async function run(dir) {
  const { content, problems } = await readCampus(dir);
  if (problems.length) console.log(problems.map(problemText).join("\n"));

  const errors = errorsIn(problems).length;
  const advice = counted(problems.length - errors, "piece of advice", "pieces of advice");
  if (errors) throw new Refusal(`${counted(errors, "error")} and ${advice}. Errors stop a publish; advice does not.`);
  console.log(
    printable(`${content.campusName} is ready to publish: ${counted(content.places.length, "place")}, ${advice}.`)
  );
}
