import { printable } from "../campus/problems.js";
import { embedHost } from "../host/embedHost.js";
import { EMBEDDED_CAMPUS, IS_CHECKOUT } from "../packageRoot.js";
import { Refusal } from "../refusal.js";

export async function run(host) {
  if (!IS_CHECKOUT) {
    throw new Refusal(
      "embed changes the app's source. Run it in a checkout of the app, as: npx campus-guide embed HOST"
    );
  }
  const { campusName, version } = await embedHost(host, EMBEDDED_CAMPUS);
  console.log(`The app now ships with version ${version} of ${printable(campusName)}.`);
}
