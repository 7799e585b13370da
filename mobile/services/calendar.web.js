import { generateIcsCalendar } from "ts-ics";

export async function offerToCalendar({ id, title, startsAt, endsAt, location, notes }) {
  const [stamp, start, end] = [Date.now(), startsAt, endsAt].map(at => ({ date: new Date(at) }));
  const event = { uid: id, stamp, start, end, summary: title, location, description: notes };
  const text = generateIcsCalendar({ version: "2.0", prodId: "-//Hospital Campus Guide//EN", events: [event] });

  const href = URL.createObjectURL(new Blob([text], { type: "text/calendar" }));
  Object.assign(document.createElement("a"), { href, download: "visit.ics" }).click();
}
