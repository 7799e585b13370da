import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { listedPlace } from "../../../core/content/lookup.js";
import { whereabouts } from "../../../core/content/whereabouts.js";
import { ARRIVALS } from "../../../core/places/arrivals.js";
import { useContent } from "../../hooks/useContent.js";
import { useVisitForm } from "../../hooks/useVisitForm.js";
import { lookOf, space } from "../../styles/theme.js";
import { Button } from "../common/Button.js";
import { ChipChoice } from "../common/Chip.js";
import { GonePage } from "../common/GonePage.js";
import { Notice } from "../common/Notice.js";
import { Page } from "../common/Page.js";
import { Words } from "../common/Words.js";
import { Headline } from "./elements/Headline.js";
import { DayQuestion } from "./sections/DayQuestion.js";
import { TimeQuestion } from "./sections/TimeQuestion.js";

const ARRIVAL_ICONS = { car: "car", disabledBay: "wheelchair-accessibility", dropOff: "taxi", foot: "walk" };
const arrivalOption = value => ({ value, label: ARRIVALS[value], icon: ARRIVAL_ICONS[value] ?? lookOf(value).icon });

export function PlanVisitPage({ route, navigation }) {
  const { place: placeId, id } = route.params ?? {};
  const place = listedPlace(useContent(), placeId);
  if (!place) return <GonePage thing="place" />;

  // A change goes back to the visit's page, and a new visit takes the form's place. A double tap does neither twice.
  function showVisit(visit) {
    if (!navigation.isFocused()) return;
    if (id) navigation.goBack();
    else navigation.replace("Visit", { id: visit.id });
  }

  return (
    <Page title={id ? "Change your visit" : "Plan a visit"}>
      <VisitForm place={place} id={id} onSaved={showVisit} />
    </Page>
  );
}

function VisitForm({ place, id, onSaved }) {
  const where = whereabouts(useContent(), place);
  const { visit, typed, meanings, arrivals, caution, errors, answer, submit } = useVisitForm(place, id);
  const timeBox = useRef(null);

  function chooseDay(day) {
    answer({ day });
    // The box moves as the calendar folds, and focus scrolls to where it then is.
    requestAnimationFrame(() => timeBox.current?.focus());
  }

  async function save() {
    if (await submit()) onSaved(visit);
    else timeBox.current.focus(); // Both errors are beside it, and may have scrolled out of sight.
  }

  return (
    <View style={styles.form}>
      <Headline title={place.name} text={where} />
      <DayQuestion day={visit.day} error={errors.day} onChoose={chooseDay} />
      <TimeQuestion
        ref={timeBox}
        typed={typed}
        meanings={meanings}
        minutes={visit.minutes}
        error={errors.time}
        onAnswer={answer}
      />
      {caution !== "" && <Notice spoken tone="alert" icon="clock-alert-outline" text={caution} />}
      <ChipChoice
        label="How will you arrive?"
        options={arrivals.map(arrivalOption)}
        value={visit.arrival}
        onChoose={arrival => answer({ arrival })}
      />
      <Button kind="main" label="Save visit" onPress={save} />
      <Words tone="muted" centred>
        This books nothing, and stays on your device.
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.l },
});
