import { isSearchable } from "../../../core/search/search.js";
import { useLinkedSearch } from "../../hooks/useLinkedSearch.js";
import { PageFrame } from "../common/Page.js";
import { Heading } from "../common/Words.js";
import { QueryField } from "./elements/QueryField.js";
import { Browse } from "./sections/Browse.js";
import { Results } from "./sections/Results.js";

/** With the keyboard up there is no room for a title, and the field says the same. */
export function SearchPage() {
  const { field, ...searching } = useLinkedSearch();
  return (
    <PageFrame>
      <Heading level={1} unseen>
        Search
      </Heading>
      <QueryField ref={field} label="Search the hospital" searching={searching} />
      {searching.results && <Results results={searching.results} />}
      {!isSearchable(searching.query) && <Browse />}
    </PageFrame>
  );
}
