import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { launchApp, relaunchApp, tap, type } from "../../support/app.js";
import { mail } from "../../support/device/mail.js";
import { otherApps } from "../../support/device/otherApps.js";
import { shell } from "../../support/device/shell.js";
import { storage } from "../../support/device/storage.js";
import { keepEveryRecord } from "../../support/everyRecord.js";
import { riverside } from "../../support/riverside.js";

const statuses = () => storage.record("suggestions").map(({ status }) => status);

async function writeChange(options) {
  await launchApp({ link: "/suggest?place=eye", ...options });
  await type("Details", "It has moved upstairs.");
}

test("the email carries every field, the place's id and present values, and the content version", async () => {
  await writeChange();
  await type("Proposed name", "Eye Centre");
  await tap("Service", "radio");
  await type("Building", "Main Building");
  await type("Floor", "2");
  await type("Reply email (optional)", "pat@example.org ");
  await tap("Send");

  const [{ recipients, subject, body }] = mail.composed;
  expect([recipients, subject]).toEqual([["guide@example.org"], "[Change] Eye Clinic"]);
  expect(body).toContain(
    "Type: Change\nPlace: Eye Clinic\nPlace id: eye\nProposed name: Eye Centre\nCategory: Service\n" +
      "Building: Main Building\nFloor: 2\nReply email: pat@example.org\n\nDetails:\nIt has moved upstairs.\n\n" +
      "The guide now says:\nName: Eye Clinic\nCategory: Clinic\nBuilding: Building 3, Outpatients\nFloor: 1\n"
  );
  expect(body).toContain("Content version: 5");
  expect(screen.getByText("Handed to your mail app")).toBeOnTheScreen();
  expect(statuses()).toEqual(["handedToMail"]);
});

test("a dismissed composer is recorded where the phone can tell, and either way it can be sent again", async () => {
  mail.answer = "cancelled";
  await writeChange();
  await tap("Send");
  expect(statuses()).toEqual([Platform.OS === "ios" ? "cancelled" : "handedToMail"]);

  mail.answer = "saved";
  await tap("Send again");
  mail.answer = "cancelled";
  await tap("Send again");
  expect(mail.composed).toHaveLength(3);
  expect(statuses()).toEqual(["handedToMail"]);
});

test("a new place needs a name, a reply address must be one, and both errors are read out", async () => {
  await launchApp({ link: "/suggest" });
  await type("Details", "It is beside the café.");
  await type("Reply email (optional)", "pat@");
  await tap("Send");
  expect(shell.announced).toEqual(["The name must be 2 to 80 characters.", expect.stringContaining("valid email")]);
  expect(mail.composed).toEqual([]);
});

test("the form says what it is not for, and offers the place's phone", async () => {
  await launchApp({ link: "/suggest?place=eye" });
  expect(screen.getByText(/not for appointments or medical help/)).toBeOnTheScreen();
  await tap("Call Eye Clinic");
  expect(otherApps.opened).toEqual(["tel:01632960114"]);
  expect(storage.record("suggestions")).toBeNull();
});

test("typed text survives the app ending, and another suggestion can be started beside it", async () => {
  await writeChange();
  await relaunchApp({ link: "/suggest?place=eye" });
  expect(screen.getByLabelText("Details")).toHaveDisplayValue("It has moved upstairs.");

  await tap("Start another");
  await type("Details", "The number is wrong.");
  expect(storage.record("suggestions").map(({ details }) => details)).toEqual([
    "The number is wrong.",
    "It has moved upstairs.",
  ]);
});

test("with no mail account, it can be copied with the team's address or given to another mail app", async () => {
  mail.hasAccount = false;
  await writeChange();
  await tap("Send");
  await tap("Copy");
  expect(otherApps.clipboard).toMatch(/^To: guide@example.org\nSubject: \[Change] Eye Clinic\n\nType: Change/);
  expect(statuses()).toEqual(["draft"]);

  await tap("Try another mail app");
  expect(otherApps.opened[0]).toMatch(/^mailto:guide@example.org\?subject=%5BChange%5D%20Eye%20Clinic&body=/);
  expect(statuses()).toEqual(["handedToMail"]);
});

test("content with no address for suggestions keeps the draft and says why", async () => {
  await writeChange({ content: riverside({ suggestionEmail: null }) });
  await tap("Send");
  expect(screen.getByText("This guide has no address for suggestions")).toBeOnTheScreen();
  expect([mail.composed, statuses()]).toEqual([[], ["draft"]]);
});

test("a draft can be reopened even when its place has gone, deleted, and brought back", async () => {
  keepEveryRecord();
  await launchApp({ link: "/suggestions", content: riverside({ places: [] }) });
  await tap(/^Eye Clinic, Change/);
  expect(screen.getByLabelText("Details")).toHaveDisplayValue("It is on floor 2 now.");

  await tap("Delete");
  expect(screen.getByText("No suggestions yet")).toBeOnTheScreen();
  await tap("Undo");
  expect(statuses()).toEqual(["draft"]);
});
