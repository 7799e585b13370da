import { StyleSheet } from "react-native";
import { isSearchable } from "../../../core/search/search.js";
import { useLinkedSearch } from "../../hooks/useLinkedSearch.js";
import { PageFrame } from "../common/Page.js";
import { Heading } from "../common/Words.js";
import { QueryField } from "./elements/QueryField.js";
import { Browse } from "./sections/Browse.js";
import { Results } from "./sections/Results.js";

export function SearchPage() {
  const { field, ...searching } = useLinkedSearch();
  return (
    <PageFrame>
      <Heading level={1} style={styles.heardOnly}>
        Search
      </Heading>
      <QueryField ref={field} label="Search the hospital" searching={searching} />
      {searching.results && <Results results={searching.results} />}
      {!isSearchable(searching.query) && <Browse />}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  // With the keyboard up there is no room for a title, and the field says the same.
  heardOnly: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
});
