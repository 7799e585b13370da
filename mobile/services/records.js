import { createStore } from "zustand/vanilla";
import { EMPTY_RECORDS } from "../../core/records/kinds.js";
import { watchOtherWindows } from "./otherWindows";
import { storedRecord } from "./storedRecord.js";

/**
 * Opens everything that the user keeps. `store` holds { values, troubles, setAside }: the first two by kind of record,
 * and whether a damaged record had to be set aside.
 */
export async function openRecords(keyPrefix) {
  const store = createStore(() => ({ values: EMPTY_RECORDS, troubles: {}, setAside: false }));

  const open = kind =>
    storedRecord({
      key: `${keyPrefix}/${kind}`,
      kind,
      show: ({ value, trouble }) =>
        store.setState(({ values, troubles }) => ({
          values: { ...values, [kind]: value },
          troubles: { ...troubles, [kind]: trouble },
        })),
      onSetAside: () => store.setState({ setAside: true }),
    });
  const byKind = Object.fromEntries(Object.keys(EMPTY_RECORDS).map(kind => [kind, open(kind)]));
  const withAll = async act => (await Promise.all(Object.values(byKind).map(act))).every(Boolean);
  const saveAll = () => withAll(record => record.save());

  /** Resolves to whether everything went. */
  async function eraseAll() {
    const erased = await withAll(record => record.erase());
    store.setState({ troubles: {}, setAside: false });
    return erased;
  }

  // A read that fails once should not trouble the user at all.
  if (!(await saveAll())) await saveAll();
  watchOtherWindows(() => withAll(record => record.reread()));

  return { store, saveAll, eraseAll, change: (kind, makeChange) => byKind[kind].change(makeChange) };
}
