import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { App } from "../../mobile/App.js";
import { clock } from "./device/clock.js";
import { PHONE, shell } from "./device/shell.js";
import { ship } from "./device/shipped.js";
import { embedded } from "./published.js";
import { riverside, WEDNESDAY_MORNING } from "./riverside.js";

export const TAB = Platform.OS === "ios" ? "button" : "tab";

/** Does something to the device, and lets the app answer. */
export async function onDevice(action) {
  await act(async () => {
    await action();
    await new Promise(resolve => setTimeout(resolve));
  });
  // A change of tab, a screen's lower part and its map each follow a frame or two later.
  for (let frame = 0; frame < 6; frame++) await act(async () => clock.jump(16));
}

/** Starts the whole app, with `content` shipped inside it. Storage and files are as the test has left them. */
export async function launchApp({
  content = riverside(),
  link,
  window = PHONE,
  at = WEDNESDAY_MORNING,
  ...props
} = {}) {
  ship(embedded(content));
  clock.set(at);
  shell.setWindow(window);
  shell.launchWith(link);
  render(<App {...props} />);
  await onDevice(() => {});
  await screen.findByRole(TAB, { name: "Home" });
}

/** Ends the app, and starts it again on the same device. */
export function relaunchApp(options) {
  screen.unmount();
  return launchApp(options);
}

/** Taps the control with this name, waiting for it if need be. */
export async function tap(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await onDevice(() => void fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await onDevice(() => void fireEvent.changeText(field, text));
}

export const timePasses = milliseconds => onDevice(() => clock.jump(milliseconds));
