import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./support/app.js";
import { see, watchHandOvers } from "./support/browser.js";
import { keyboardUser } from "./support/keyboard.js";

const HOME = "Sample General Hospital";

async function startAt(t, link, heading, options) {
  const page = await openApp(t, link, { at: "2027-01-07T09:00Z", hasTouch: false, ...options });
  const user = keyboardUser(page);
  await user.isAt(heading);
  return { page, user };
}

const isOn = (page, role, name) => page.getByRole(role, { name, checked: true }).waitFor();

for (const size of ["phone", "tablet"]) {
  test(`search, open a place, star it and go back, on a ${size}`, async t => {
    const { page, user } = await startAt(t, "/", HOME, { size });
    await user.use("Find a clinic, ward or service");
    await user.isAt("Search the hospital");
    await user.type("eye clinic\n");
    await see(page, /^\d+ results$/);
    await user.isAt("Search the hospital");
    await user.use(/^Eye Clinic,/);
    await user.isAt("Eye Clinic");

    await user.reach("Suggest change");
    await user.reach("Add to favourites", "Shift+Tab");
    await user.press("Space");
    await user.isAt("Remove from favourites");
    await page.getByRole("status").getByText("Added to favourites").waitFor();

    await user.reach("Back", "Shift+Tab");
    await user.press("Enter");
    await user.isAt(/^Eye Clinic,/);
    // Once round the whole page, past where Home lies hidden.
    await user.reach("Search the hospital");
  });
}

test("Enter follows the booking link", async t => {
  const { page, user } = await startAt(t, "/place/eye-clinic", "Eye Clinic");
  await page.context().route(/^https:/, route => route.fulfill({ body: "Bookings" }));
  await user.use(/^Book, change or cancel/);
  await see(page, "Bookings");
});

test("directions, with a start and Avoid steps", async t => {
  const { page, user } = await startAt(t, "/place/eye-clinic", "Eye Clinic");
  await user.use("Directions");
  await user.isAt("Where are you starting?");
  await user.use(/^Car Park A/);
  await user.isAt("Directions");
  await user.use("Avoid steps", "Space");
  await isOn(page, "switch", "Avoid steps");
  await see(page, /^Step-free$/);
  await user.use(/^Step 2/, "Space");
  await user.isAt(/^Step 2.*shown on the map$/);
});

test("on a slow device, a run of keys does not keep the rest of a screen from being drawn", async t => {
  const { page, user } = await startAt(t, "/place/eye-clinic", "Eye Clinic");
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setCPUThrottlingRate", { rate: 3 });
  await user.use("Directions");
  await user.isAt("Where are you starting?");
  await user.reach(/^Car Park A/);
});

test("the map, by its list", async t => {
  const { page, user } = await startAt(t, "/", HOME);
  await user.reach("Home");
  await user.reach("Map", "ArrowRight");
  await user.press("Space");
  await user.isAt("Campus Map");
  await user.use("Pharmacy", "Space");
  await isOn(page, "checkbox", "Pharmacy");
  await user.use("Show as a list");
  await user.isAt("On the map: Pharmacy");
  await user.use(/^Pharmacy,/);
  await user.isAt("Pharmacy");

  await page.goBack();
  await user.isAt(/^Pharmacy,/);
  await page.goBack();
  await user.isAt("Show as a list");
});

test("a pin gets the focus back from the sheet or the screen that it opened", async t => {
  const { page, user } = await startAt(t, "/map", "Campus Map");
  await page.getByRole("button", { name: "Zoom in" }).waitFor();
  await user.use(/^\d+ places/, "Space");
  await page.getByRole("dialog").waitFor();
  await user.use("Close");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await user.isAt(/^\d+ places/);

  await user.use("Building 3, Outpatients");
  await see(page, "Show on map");
  await page.goBack();
  await page.locator('button[aria-label="Building 3, Outpatients"]:focus').waitFor();
});

test("reorder a favourite, remove it and undo", async t => {
  const { page, user } = await startAt(t, "/", HOME);
  for (const [id, name] of Object.entries({ "eye-clinic": "Eye Clinic", pharmacy: "Pharmacy" })) {
    await page.goto(new URL(`/place/${id}`, page.url()).href);
    await user.isAt(name);
    await user.reach("Add to favourites", "Shift+Tab");
    await user.press("Enter");
    await user.isAt("Remove from favourites");
  }
  await user.use("Favourites", "Space");
  await page.locator("h1:focus", { hasText: "Favourites" }).waitFor();
  await user.use("Edit");
  await user.use("Move up: Pharmacy");
  await see(page, "Moved to number 1");
  await user.isAt("Move down: Pharmacy");

  await user.press("Tab");
  await user.press("Enter");
  await see(page, "Pharmacy removed");
  await user.isAt("Remove: Eye Clinic");
  await user.use("Undo");
  await user.isAt("Remove: Eye Clinic");
  await page.getByRole("button", { name: "Move up: Pharmacy", disabled: true }).waitFor();
});

for (const [size, textScale, dayBelow] of [
  ["phone", 1, "9 February"],
  ["small", 2, "6 February"],
]) {
  test(`plan a visit, on a ${size} screen with text at ${textScale * 100}%`, async t => {
    const { page, user } = await startAt(t, "/plan-visit?place=eye-clinic", "Plan a visit", { size, textScale });
    await user.use("Later month");
    await user.reach(/ 1 February$/);
    await user.press("Tab");
    await user.isAt("Time");

    for (const key of ["Shift+Tab", "ArrowRight", "ArrowDown", "Enter"]) await user.press(key);
    await user.isAt("Time");
    await user.type("2.15");
    await user.use("Bus", "Space");
    await isOn(page, "radio", "Bus");
    await user.reach("Dropped off", "ArrowLeft");
    await user.use("Save visit");
    await user.isAt("Your visit");
    await see(page, `${dayBelow}, 14:15`);
    await see(page, "Drop-off and Taxi Point");
  });
}

test("call the emergency number", async t => {
  const { page, user } = await startAt(t, "/", HOME);
  const handedOver = await watchHandOvers(page);
  await user.use("Emergency");
  await page.locator("h1:focus", { hasText: "Emergency" }).waitFor();
  await user.use(/^Call 999/);
  await user.isAt(/^Call 999/);
  assert.deepEqual(handedOver, ["tel:999"]);
});

test("a suggestion's error takes the focus to its field", async t => {
  const { page, user } = await startAt(t, "/suggest?place=eye-clinic", "Suggest a change");
  await user.reach("Details");
  await user.type("Wrong");
  await user.use("Send");
  await user.isAt("Details");
  await page.getByRole("alert").getByText("Details must be").waitFor();
  await user.type(" floor: it is on the second.");
  await user.use("Send");
  await see(page, "Handed to your mail app");
});

test("a dialog holds the focus, and gives it back", async t => {
  const { page, user } = await startAt(t, "/information", "Information");
  await user.use("Delete my data");
  await user.isAt("Delete your data?");
  await user.reach("Cancel");
  await user.press("Tab");
  await page.getByRole("dialog").locator(":focus").waitFor();
  await user.press("Escape");
  await user.isAt("Delete my data");

  await user.press("Enter");
  await user.isAt("Delete your data?");
  await user.use("Delete everything");
  await user.isAt(HOME);
});
