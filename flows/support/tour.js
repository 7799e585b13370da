import { see, tap } from "./browser.js";

/** The time at which the tour finds alerts, and days left in the month. */
export const TOUR_TIME = "2027-01-07T09:00Z";

const AS_THEY_OPEN = [
  "/favourites",
  "/visits",
  "/suggestions",
  "/search",
  "/search?q=qqqq",
  "/search?q=chest pain",
  "/map/list",
  "/building/outpatients",
  "/place/gone",
  "/emergency",
  "/getting-here",
  "/videos",
  "/video/car-park-a-to-eye-clinic",
  "/alerts",
  "/alert/blood-tests-moved",
  "/alert/boardwalk-closed",
  "/contact/appointments",
  "/transport",
  "/stop/infirmary-road-a",
];

async function maps({ page, go, stop }) {
  await go("/map");
  await page.getByRole("button", { name: "Zoom in" }).waitFor();
  await stop("map");
  await tap(page, "Clinic", "checkbox");
  await stop("map with a chip on");
  await tap(page, "Zoom out");
  await stop("map with its pins crowded together");
  await page
    .getByRole("button", { name: /^\d+ places/ })
    .first()
    .press("Enter");
  await page.getByRole("dialog").waitFor();
  await stop("map's list of places at one spot");
  await tap(page, "Close");
  await go("/map?show=eye-clinic");
  await see(page, "Details");
  await stop("map with a card");

  await go("/route?to=eye-clinic");
  await stop("choosing a start");
  await page.getByRole("searchbox").fill("park");
  await see(page, /^\d+ results?$/);
  await stop("searching for a start");
  await go("/route?from=car-park-a&to=eye-clinic");
  await page.getByRole("button", { name: "Zoom in" }).waitFor();
  await stop("walk");
}

async function forms({ page, go, stop }) {
  await go("/plan-visit?place=eye-clinic");
  await stop("calendar");
  await tap(page, "Save visit");
  await page.getByRole("alert").first().waitFor();
  await stop("visit with errors");
  await tap(page, / 19 January$/);
  await page.getByRole("textbox", { name: "Time" }).fill("1030");
  await tap(page, "Save visit");
  await see(page, "This allows");
  await stop("visit");

  await go("/suggest?place=eye-clinic");
  await page.getByLabel("Details").fill("Wrong");
  await tap(page, "Send");
  await see(page, "Details must be");
  await stop("suggestion with an error");

  await go("/information");
  await stop("information");
  await tap(page, "Delete my data");
  await stop("dialog");
  await tap(page, "Cancel");
}

async function keptThings({ page, go, stop }) {
  for (const id of ["eye-clinic", "pharmacy", "car-park-a"]) {
    await go(`/place/${id}`);
    await tap(page, "Add to favourites");
    await stop(id);
  }
  await tap(page, "I parked here", "checkbox");
  await tap(page, "Dismiss");
  for (const link of ["/", "/visits", "/suggestions", "/search?q=clinic", "/contacts"]) {
    await go(link);
    await stop(`${link} in use`);
  }
  await page.getByRole("button", { name: /,/ }).first().click();
  await stop("a list's details");

  await go("/favourites");
  await stop("favourites");
  await tap(page, "Edit");
  await page
    .getByRole("button", { name: /^Remove: / })
    .first()
    .click();
  await see(page, "Undo");
  await stop("editing favourites, with a toast");

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("The disk is full.", "QuotaExceededError");
    };
  });
  await tap(page, "Undo");
  await see(page, "Not saved yet");
  await stop("failed save");
}

/** Waits until nothing on the page has changed for a moment. */
const stillness = () =>
  new Promise(resolve => {
    const wait = () => setTimeout(() => resolve(changes.disconnect()), 100);
    let timer = wait();
    const changes = new MutationObserver(() => {
      clearTimeout(timer);
      timer = wait();
    });
    changes.observe(document.body, { subtree: true, childList: true, attributes: true });
  });

function followLink(link) {
  history.replaceState(null, "", link);
  dispatchEvent(new PopStateEvent("popstate"));
}

/** Takes one page through every screen, empty and in use, with its errors and dialogs. `inspect(name)` sees each. */
export async function tour(page, inspect) {
  const go = link => page.evaluate(followLink, link);
  async function stop(name) {
    await page.evaluate(stillness);
    await inspect(name);
  }

  for (const link of AS_THEY_OPEN) {
    await go(link);
    await stop(link);
  }
  for (const part of [maps, forms, keptThings]) await part({ page, go, stop });
}
