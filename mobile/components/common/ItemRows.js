import { alertDates } from "../../../core/alerts/alertDates.js";
import { stopServices } from "../../../core/content/categories.js";
import { durationText } from "../../../core/words/measures.js";
import { dotted, withCommas } from "../../../core/words/phrases.js";
import { useContent } from "../../hooks/useContent.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOpen } from "../../hooks/useOpen.js";
import { useReachOut } from "../../hooks/useReachOut.js";
import { IconButton } from "./Button.js";
import { Row } from "./Row.js";

// A row for each kind of item but places. Each opens that very item. `title` replaces its plain name, and `onUse` hears
// of the tap.

function ItemRow({ screen, id, name, title = name, lines, onUse, ...rest }) {
  const open = useOpen();
  function openItem() {
    onUse?.();
    open(screen, { id });
  }
  return (
    <Row
      title={title}
      lines={lines}
      label={withCommas(name, ...lines)}
      opens={[screen, id]}
      onPress={openItem}
      {...rest}
    />
  );
}

export function VideoRow({ video, ...rest }) {
  const lines = [dotted("Video guide", durationText(video.durationSec))];
  return <ItemRow screen="Video" id={video.id} category="video" name={video.title} lines={lines} {...rest} />;
}

export function AlertRow({ alert, ...rest }) {
  const lines = [alertDates(useContent(), alert, useLocale())];
  return <ItemRow screen="Alert" id={alert.id} category="alert" name={alert.title} lines={lines} {...rest} />;
}

export function StopRow({ stop, ...rest }) {
  const lines = [stopServices(stop)];
  return <ItemRow screen="Stop" id={stop.id} category={stop.mode} name={stop.stopName} lines={lines} {...rest} />;
}

export function ContactRow({ contact, ...rest }) {
  const { call } = useReachOut();
  const { id, name, department, phone, email, hours } = contact;
  const lines = [department, phone ?? email, hours];
  return (
    <ItemRow screen="Contact" id={id} category="contact" name={name} lines={lines} {...rest}>
      {phone && <IconButton label={`Call ${name}`} icon="phone" onPress={() => call(phone)} />}
    </ItemRow>
  );
}
