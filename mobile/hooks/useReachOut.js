import { useMemo } from "react";
import { Platform } from "react-native";
import { httpsUrl, mailtoUrl, mapsUrl, readPhone } from "../../core/content/links.js";
import { copyText, handOver } from "../services/otherApps.js";
import { useMessages } from "./useMessages.js";

/** Calling, emailing and opening pages. When the device cannot, the user is offered the number or address to copy. */
export function useReachOut() {
  const { tell, ask } = useMessages();

  return useMemo(() => {
    const copy = async text => tell((await copyText(text)) ? "Copied" : "This device would not copy it");

    async function handOverOrCopy(url, { title, text, label }) {
      if (url && (await handOver(url))) return;
      ask({ title, text, choices: [{ label, onPress: () => copy(text) }], closeLabel: "Close" });
    }

    function call(written) {
      const phone = readPhone(written);
      const dial = () =>
        handOverOrCopy(phone?.url, { title: "The call did not start", text: written, label: "Copy number" });
      if (!phone?.extension) return dial();

      // The dialler will cover the app, so the extension has to be read first.
      return ask({
        title: `Ask for extension ${phone.extension}`,
        text: "Say it or key it in when the call is answered.",
        choices: [{ label: `Call ${phone.number}`, onPress: dial }],
      });
    }

    const email = address =>
      handOverOrCopy(mailtoUrl(address), { title: "No mail app opened", text: address, label: "Copy address" });

    const openPage = url =>
      handOverOrCopy(httpsUrl(url), { title: "The page did not open", text: url, label: "Copy link" });

    const openInMaps = (point, text) =>
      handOverOrCopy(mapsUrl(point, Platform.OS), { title: "No map app opened", text, label: "Copy address" });

    return { call, email, openPage, openInMaps, copy };
  }, [tell, ask]);
}
