import { memo, useMemo, useState } from "react";
import { categoryLabel } from "../../../../core/content/categories.js";
import { categoriesOf, placesByLetter, placesInCategory } from "../../../../core/search/browse.js";
import { useContent } from "../../../hooks/useContent.js";
import { useRecentResults } from "../../../hooks/useRecentResults.js";
import { Button } from "../../common/Button.js";
import { Chip, Wrap } from "../../common/Chip.js";
import { Heading, Words } from "../../common/Words.js";
import { LetterStrip } from "../elements/LetterStrip.js";
import { UrgentHelpLink } from "../elements/UrgentHelpLink.js";
import { EntryList } from "./EntryList.js";

const A_TO_Z = "A to Z";

function chosenSections(content, { list, letter }) {
  if (list !== A_TO_Z) return [{ title: categoryLabel(list), entries: placesInCategory(content, list) }];
  return placesByLetter(content).filter(({ title }) => !letter || title === letter);
}

/** Once a list is chosen the other chips go, so that the list is in sight however large the text. */
function ListChips({ categories, chosen, onChoose }) {
  const looks = list =>
    list === A_TO_Z
      ? { label: list, icon: "sort-alphabetical-variant" }
      : { label: categoryLabel(list), category: list };
  return (
    <Wrap>
      {(chosen ? [chosen] : [A_TO_Z, ...categories]).map(list => (
        <Chip key={list} {...looks(list)} chosen={list === chosen} onPress={() => onChoose(chosen ? null : list)} />
      ))}
      {chosen && <Button kind="quiet" label="All categories" onPress={() => onChoose(null)} />}
    </Wrap>
  );
}

/** What the Search tab offers before anything is typed: categories, an A to Z and the recent results. */
export const Browse = memo(function Browse() {
  const content = useContent();
  const recent = useRecentResults();
  const [choice, setChoice] = useState({});
  const { list, letter } = choice;
  const sections = useMemo(
    () => (choice.list ? chosenSections(content, choice) : [{ title: "Recent", entries: recent.entries }]),
    [content, choice, recent.entries]
  );

  const header = (
    <>
      {!list && <Words tone="muted">Type a name, a test, a part of the body or a line from your letter.</Words>}
      {!list && <Heading>Browse</Heading>}
      <ListChips categories={categoriesOf(content)} chosen={list} onChoose={next => setChoice({ list: next })} />
      {list === A_TO_Z && (
        <LetterStrip
          letters={placesByLetter(content).map(({ title }) => title)}
          chosen={letter}
          onChoose={next => setChoice({ list, letter: next })}
        />
      )}
    </>
  );
  const footer = (
    <>
      {!list && recent.entries.length > 0 && (
        <Button kind="quiet" icon="close" label="Clear recent results" onPress={recent.clear} />
      )}
      <UrgentHelpLink />
    </>
  );
  return <EntryList subject={list} sections={sections} header={header} footer={footer} onUse={recent.remember} />;
});
