import { memo } from "react";
import { spotOf } from "../../../../core/search/entries.js";
import { reasonFor } from "../../../../core/search/explain.js";
import { whereExactly } from "../../../../core/search/namesakes.js";
import { useContent } from "../../../hooks/useContent.js";
import { useOpen, useOpenSpot } from "../../../hooks/useOpen.js";
import { AlertRow, ContactRow, StopRow, VideoRow } from "../../common/ItemRows.js";
import { PlaceRow } from "../../common/PlaceRow.js";
import { Row } from "../../common/Row.js";
import { Strong } from "../../common/Words.js";
import { Marked } from "./Marked.js";

function FoundPlaceRow({ entry, results, ...rest }) {
  const where = whereExactly(useContent(), entry.item);
  const reason = results && reasonFor(results, entry);
  const note = reason && {
    text: `${reason.lead} ${reason.words}`,
    shown: [`${reason.lead} `, <Strong key="words">{reason.words}</Strong>],
  };
  return <PlaceRow place={entry.item} where={where} note={note} bare={!rest.onUse} {...rest} />;
}

function LandmarkRow({ entry, told, onUse, ...rest }) {
  const openSpot = useOpenSpot();
  function openEntry() {
    onUse();
    openSpot(spotOf(entry));
  }
  return <Row category={entry.kind} lines={[told]} label={`${entry.name}, ${told}`} onPress={openEntry} {...rest} />;
}

function ScreenRow({ entry, title }) {
  const open = useOpen();
  return (
    <Row
      icon="cellphone"
      title={title}
      label={`Open ${entry.name}`}
      mark="chevron-right"
      onPress={() => open(entry.id)}
    />
  );
}

const ROW_OF_KIND = {
  place: (entry, props, results) => <FoundPlaceRow entry={entry} results={results} {...props} />,
  entrance: (entry, props) => <LandmarkRow entry={entry} told={entry.item.address || "Campus entrance"} {...props} />,
  building: (entry, props) => <LandmarkRow entry={entry} told="Whole building" {...props} />,
  video: (entry, props) => <VideoRow video={entry.item} {...props} />,
  alert: (entry, props) => <AlertRow alert={entry.item} {...props} />,
  contact: (entry, props) => <ContactRow contact={entry.item} {...props} />,
  stop: (entry, props) => <StopRow stop={entry.item} {...props} />,
  screen: (entry, { title }) => <ScreenRow entry={entry} title={title} />,
};

/**
 * The row for anything that search can find, with what `results` matched in bold. It opens the entry and tells
 * `onUse`, or, given `onPick`, hands over the entry's spot and does nothing else.
 */
export const EntryRow = memo(function EntryRow({ entry, results, onUse, onPick }) {
  const title = <Marked results={results} text={entry.name} />;
  const action = onPick ? { onPress: () => onPick(spotOf(entry)) } : { onUse: () => onUse(entry) };
  return ROW_OF_KIND[entry.kind](entry, { title, ...action }, results);
});
