import { useNavigation } from "@react-navigation/native";
import { useAddToCalendar } from "../../../hooks/useAddToCalendar.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { useVisits } from "../../../hooks/useVisits.js";
import { ActionTile } from "../../common/ActionTile.js";
import { Wrap } from "../../common/Chip.js";

export function VisitActions({ plan }) {
  const navigation = useNavigation();
  const open = useOpen();
  const addToCalendar = useAddToCalendar(plan);
  const { remove } = useVisits();
  const { visit, place } = plan;

  function deleteVisit() {
    remove(visit);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Wrap>
      {place && <ActionTile icon="calendar-plus" label="Calendar" spoken="Add to calendar" onPress={addToCalendar} />}
      {place && (
        <ActionTile
          icon="pencil-outline"
          label="Change"
          spoken="Change this visit"
          onPress={() => open("PlanVisit", { place: place.id, id: visit.id })}
        />
      )}
      <ActionTile icon="trash-can-outline" label="Delete" spoken="Delete this visit" onPress={deleteVisit} />
    </Wrap>
  );
}
