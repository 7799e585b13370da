import AsyncStorage from "@react-native-async-storage/async-storage";
import uuid from "react-native-uuid";
import { EMPTY_RECORDS } from "../../core/records/kinds.js";
import { readRecord } from "../../core/records/readRecord.js";

/**
 * One record in the device's storage, such as the favourites.
 *
 * A change is a function of the stored value. It waits until the record has been read, so a failed read cannot lead to
 * an overwrite, and it is shown only once written, so what the user has seen saved survives a kill. If the device
 * refuses, the change is shown all the same, with the trouble, and is kept for the next try.
 *
 * `show` receives { value, trouble }, where trouble is null, "unread" or "unsaved".
 */
export function storedRecord({ key, kind, show, onSetAside }) {
  let stored;
  let waiting = [];
  let saving = null;

  const withChanges = (value, changes) => changes.reduce((result, change) => change(result), value);

  async function read() {
    const json = await AsyncStorage.getItem(key);
    if (json === null) return EMPTY_RECORDS[kind];

    const { value, whole } = readRecord(kind, json);
    if (!whole) {
      await AsyncStorage.setItem(`${key}/set-aside/${uuid.v4()}`, json);
      await AsyncStorage.setItem(key, JSON.stringify(value));
      onSetAside();
    }
    return value;
  }

  async function catchUp() {
    if (stored === undefined) stored = await read();
    while (waiting.length > 0) {
      const count = waiting.length;
      const next = withChanges(stored, waiting);
      if (next !== stored) await AsyncStorage.setItem(key, JSON.stringify(next));
      stored = next;
      waiting = waiting.slice(count);
    }
  }

  function succeeded() {
    saving = null;
    if (waiting.length > 0) return save();
    show({ value: stored, trouble: null });
    return true;
  }

  function failed() {
    saving = null;
    const value = withChanges(stored === undefined ? EMPTY_RECORDS[kind] : stored, waiting);
    show({ value, trouble: waiting.length > 0 ? "unsaved" : "unread" });
    return false;
  }

  /** Reads the record if it is still unread, and writes what is waiting. Resolves to whether all is saved. */
  const save = () => (saving ??= catchUp().then(succeeded, failed));

  function change(makeChange) {
    waiting.push(makeChange);
    return save();
  }

  /** Runs `act` when nothing is being written. Changes made meanwhile wait for it. Resolves as `save` does. */
  async function alone(act) {
    while (saving) await saving;
    saving = act().then(succeeded, failed);
    return saving;
  }

  const erase = () =>
    alone(async () => {
      waiting = [];
      const keys = await AsyncStorage.getAllKeys();
      const own = keys.filter(each => each === key || each.startsWith(`${key}/`));
      if (own.length > 0) await AsyncStorage.multiRemove(own);
      stored = EMPTY_RECORDS[kind];
    });

  const reread = () =>
    alone(async () => {
      stored = await read();
    });

  return { save, change, erase, reread };
}
