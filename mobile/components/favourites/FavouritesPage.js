import { useState } from "react";
import { useOpen } from "../../hooks/useOpen.js";
import { useRecord } from "../../hooks/useRecord.js";
import { Button } from "../common/Button.js";
import { EmptyState } from "../common/EmptyState.js";
import { Page, PageFrame } from "../common/Page.js";
import { Editing } from "./elements/FavouriteRow.js";
import { FavouriteList } from "./sections/FavouriteList.js";

export function FavouritesPage() {
  const [favourites] = useRecord("favourites");
  const [editing, setEditing] = useState(false);
  const open = useOpen();

  if (favourites.length === 0) {
    if (editing) setEditing(false);
    return (
      <Page title="Favourites">
        <EmptyState icon="star-outline" title="Tap the star on any place to keep it here.">
          <Button kind="main" icon="magnify" label="Find a place" onPress={() => open("Search", { typing: true })} />
        </EmptyState>
      </Page>
    );
  }

  const edit = <Button kind="quiet" label={editing ? "Done" : "Edit"} onPress={() => setEditing(!editing)} />;
  return (
    <PageFrame title="Favourites" action={edit}>
      <Editing value={editing}>
        <FavouriteList favourites={favourites} />
      </Editing>
    </PageFrame>
  );
}
