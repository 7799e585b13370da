import { calendarEvent } from "../../core/visits/calendarEvent.js";
import { offerToCalendar } from "../services/calendar";
import { useContent } from "./useContent.js";
import { useLocale } from "./useLocale.js";
import { useMessages } from "./useMessages.js";

/** Hands a planned visit to the device's calendar. Android never tells whether it was saved, so neither does the app. */
export function useAddToCalendar(plan) {
  const content = useContent();
  const locale = useLocale();
  const { tell } = useMessages();
  return () =>
    offerToCalendar(calendarEvent(content, plan, locale)).catch(() =>
      tell("The calendar did not open. Your visit is still kept here.")
    );
}
