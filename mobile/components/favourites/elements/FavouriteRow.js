import { createContext, useContext } from "react";
import { formerWhereabouts, whatBecameOf } from "../../../../core/content/remembered.js";
import { whereabouts } from "../../../../core/content/whereabouts.js";
import { useContent } from "../../../hooks/useContent.js";
import { Button, IconButton } from "../../common/Button.js";
import { PlaceRow } from "../../common/PlaceRow.js";
import { Row } from "../../common/Row.js";
import { Strong } from "../../common/Words.js";

const MOVED = { text: "Moved", shown: <Strong tone="alert">Moved</Strong> };
const GONE = <Strong tone="error">No longer listed</Strong>;

/** Whether rows show the buttons that move and remove them. */
export const Editing = createContext(false);

/** What a favourite says: the place as it is now, or as it was if it has gone. */
export function FavouriteRow({ favourite, moves }) {
  const content = useContent();
  const editing = useContext(Editing);
  const { place, moved } = whatBecameOf(content, favourite);
  const { name } = place ?? favourite;
  const moveNamed = wanted => moves.find(move => move.name === wanted);

  if (editing) {
    return (
      <Row title={name} lines={[place ? whereabouts(content, place) : GONE]}>
        {moves.map(({ label, icon, disabled, act }) => (
          <IconButton key={label} label={`${label}: ${name}`} icon={icon} disabled={disabled} onPress={act} />
        ))}
      </Row>
    );
  }

  if (!place) {
    const was = formerWhereabouts(favourite);
    return (
      <Row title={name} lines={[GONE, was && `Was in ${was}`]}>
        <Button kind="quiet" label="Remove" spoken={`Remove: ${name}`} onPress={moveNamed("remove").act} />
      </Row>
    );
  }

  return (
    <PlaceRow
      place={place}
      category={null}
      note={moved ? MOVED : undefined}
      accessibilityActions={moves.filter(move => !move.disabled).map(move => ({ name: move.name, label: move.label }))}
      onAccessibilityAction={({ nativeEvent }) => moveNamed(nativeEvent.actionName)?.act()}
    />
  );
}
