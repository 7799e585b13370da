import { see, tap } from "../../flows/support/browser.js";

// A scene is a new user's screen: the `link` that they open, and how they `act` there.

const go = (page, link) => page.goto(new URL(link, page.url()).href);

async function fillInVisit(page) {
  await tap(page, / 8 January/);
  await page.getByRole("textbox", { name: "Time" }).fill("10:30");
}

async function visitOnHome(page) {
  await fillInVisit(page);
  await tap(page, "Save visit");
  await see(page, "This allows");
  await go(page, "/");
}

async function favouritesBesideOne(page) {
  for (const id of ["eye-clinic", "phlebotomy", "pharmacy", "ward-7", "car-park-a"]) {
    await go(page, `/place/${id}`);
    await tap(page, "Add to favourites");
    await page.getByRole("button", { name: "Remove from favourites" }).waitFor();
  }
  await go(page, "/favourites");
  await tap(page, /^Eye Clinic,/);
}

const WALK = "/route?from=car-park-a&to=eye-clinic";
const home = { link: "/plan-visit?place=eye-clinic", act: visitOnHome };
const search = { link: "/search?q=blood tset" };
const place = { link: "/place/eye-clinic" };
const stepFreeWalk = { link: WALK, act: page => tap(page, "Avoid steps", "switch") };

/** The manual's pictures, each some scenes side by side. */
export const PICTURES = {
  overview: [home, { link: "/map" }, stepFreeWalk, place, search],
  finding: [search, place, { link: "/map?show=eye-clinic" }],
  walking: [{ link: "/route?to=eye-clinic" }, { link: WALK }, stepFreeWalk],
  visiting: [{ link: home.link, act: fillInVisit }, home, { link: "/emergency" }],
  tablet: [{ link: "/", size: "tablet", act: favouritesBesideOne }],
};
