import { memo, useMemo } from "react";
import { resultSections } from "../../../../core/search/listRows.js";
import { useRecentResults } from "../../../hooks/useRecentResults.js";
import { UrgentHelpLink } from "../elements/UrgentHelpLink.js";
import { EntryList } from "./EntryList.js";
import { NoMatch } from "./NoMatch.js";
import { ResultNotes } from "./ResultNotes.js";

/** What a query found. It is drawn again when the results change, and not at every key. */
export const Results = memo(function Results({ results }) {
  const { remember } = useRecentResults();
  const sections = useMemo(() => resultSections(results), [results]);
  return (
    <EntryList
      subject={results.query}
      sections={sections}
      header={<ResultNotes results={results} sections={sections} />}
      footer={
        <>
          {sections.length === 0 && !results.emergency && <NoMatch query={results.query} />}
          <UrgentHelpLink />
        </>
      }
      results={results}
      onUse={remember}
    />
  );
});
