import { memo } from "react";
import { useSurroundings } from "../../../hooks/useSurroundings.js";
import { GettingThere } from "./GettingThere.js";
import { Nearby } from "./Nearby.js";

const Lists = memo(function Lists({ place, arrivals, amenities }) {
  return (
    <>
      <GettingThere place={place} arrivals={arrivals} />
      <Nearby place={place} amenities={amenities} />
    </>
  );
});

/** How to reach a place, and what is near it. Its hook hears each time the page is covered, and the lists need not. */
export const Surroundings = ({ place }) => <Lists place={place} {...useSurroundings(place)} />;
