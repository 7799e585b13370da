import { Platform } from "react-native";

/** The events put before the user in the calendar's dialog. Before iOS 17, the dialog opens only with permission. */
export const calendar = {
  reset: () => Object.assign(calendar, { offered: [], asked: false, refuses: false }),
};

export async function requestCalendarPermissionsAsync() {
  calendar.asked = true;
  return { granted: !calendar.refuses };
}

export async function createEventInCalendarAsync(event) {
  const lacksPermission = Platform.OS === "ios" && parseFloat(Platform.Version) < 17 && !calendar.asked;
  if (calendar.refuses || lacksPermission) throw new Error("The calendar is not available.");
  calendar.offered.push(event);
  return { action: Platform.OS === "ios" ? "saved" : "done", id: null };
}
