/** AsyncStorage, which a test can fill, inspect, and make fail. `before` runs ahead of each call, and may throw or wait. */
export const storage = {
  reset() {
    storage.items = new Map();
    storage.before = () => {};
  },
  failOn(...calls) {
    storage.before = call => {
      if (calls.includes(call)) throw new Error("database or disk is full");
    };
  },
  record: kind => JSON.parse(storage.items.get(`records/${kind}`) ?? "null"),
  keep: (kind, value) => storage.items.set(`records/${kind}`, JSON.stringify(value)),
};

const calls = {
  getItem: key => storage.items.get(key) ?? null,
  getAllKeys: () => [...storage.items.keys()],
  setItem: (key, value) => void storage.items.set(key, value),
  multiRemove: keys => keys.forEach(key => storage.items.delete(key)),
};

export default Object.fromEntries(
  Object.entries(calls).map(([name, act]) => [
    name,
    async (...args) => {
      await storage.before(name, ...args);
      return act(...args);
    },
  ])
);
