import { useMemo } from "react";
import { resultSections } from "../../../core/search/listRows.js";
import { useSearch } from "../../hooks/useSearch.js";
import { EmptyState } from "../common/EmptyState.js";
import { Heading } from "../common/Words.js";
import { QueryField } from "./elements/QueryField.js";
import { UrgentHelpLink } from "./elements/UrgentHelpLink.js";
import { EntryList } from "./sections/EntryList.js";
import { ResultNotes } from "./sections/ResultNotes.js";

/**
 * The app's search, for choosing one place, entrance, building or stop. It fills its parent. `leading` is a button at
 * the start of the field, and the children, with the screen's heading, scroll beneath the field while it is empty.
 */
export function SpotSearch({ label, onPick, leading, autoFocus = true, children }) {
  const searching = useSearch();
  const { results } = searching;
  const sections = useMemo(() => (results ? resultSections(results, ["places", "transport"]) : []), [results]);

  const footer = results && (
    <>
      {sections.length === 0 && (
        <EmptyState icon="magnify" title="No place matches" text="Try fewer words, or the name of the building." />
      )}
      <UrgentHelpLink />
    </>
  );

  return (
    <>
      {results && (
        <Heading level={1} unseen>
          {label}
        </Heading>
      )}
      <QueryField autoFocus={autoFocus} label={label} searching={searching} leading={leading} />
      <EntryList
        subject={results?.query}
        sections={sections}
        header={results ? <ResultNotes results={results} sections={sections} /> : children}
        footer={footer}
        results={results}
        onPick={onPick}
      />
    </>
  );
}
