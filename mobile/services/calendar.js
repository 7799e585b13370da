import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";

/** Opens the calendar's own dialog with the event filled in. Rejects when the device will not. */
export async function offerToCalendar({ title, startsAt, endsAt, location, notes }) {
  // Android and later iPhones need no permission, since the app never sees the calendar.
  if (Platform.OS === "ios" && parseInt(Platform.Version, 10) < 17) await requestCalendarPermissionsAsync();
  await createEventInCalendarAsync({
    title,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
    location,
    notes,
  });
}
