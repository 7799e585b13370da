import { embeddedHost, embedHost } from "../../publisher/host/embedHost.js";
import { EMBEDDED_CAMPUS, inPackage } from "../../publisher/packageRoot.js";
import { whenChanged } from "./whenChanged.js";

export const SAMPLE_HOST = inPackage(".cache/sample-host");

export function publishSample() {
  const inputs = ["sample-campus", "publisher", "core"].map(name => inPackage(name));
  return whenChanged({ name: "sample-host", inputs, outputs: [SAMPLE_HOST] }, async () => {
    console.error("Publishing the sample campus…");
    const { publishCampus } = await import("../../publisher/host/publishCampus.js");
    await publishCampus(inPackage("sample-campus"), SAMPLE_HOST, { approve: () => true });
  });
}

/** Embeds the sample unless another campus is embedded, and gives the host of whichever the app now ships with. */
export async function embedSample() {
  const host = embeddedHost(EMBEDDED_CAMPUS) ?? SAMPLE_HOST;
  if (host === SAMPLE_HOST) {
    await publishSample();
    await embedHost(SAMPLE_HOST, EMBEDDED_CAMPUS);
  }
  return host;
}
