import { createStore } from "zustand/vanilla";
import { EMPTY_RECORDS } from "../../core/records/kinds.js";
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
  const withEach = act => Promise.all(Object.values(byKind).map(act));
  const saveAll = async () => (await withEach(record => record.save())).every(Boolean);

  // A read that fails once should not trouble the user at all.
  if (!(await saveAll())) await saveAll();

  return {
    store,
    saveAll,
    change: (kind, makeChange) => byKind[kind].change(makeChange),
    eraseAll: () => withEach(record => record.erase()),
  };
}
