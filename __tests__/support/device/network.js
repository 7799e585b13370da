import vm from "node:vm";

const listeners = new Set();
const nodeFetch = vm.runInThisContext("fetch");

// With its polling off, iOS reports isInternetReachable as false even when online.
const state = () => ({ isConnected: network.online, isInternetReachable: false });
const tellAll = () => listeners.forEach(listener => listener(state()));

export const network = {
  reset() {
    network.online = true;
  },
  setOnline(online) {
    network.online = online;
    tellAll();
  },
  /** The real thing, unless the device is offline. */
  fetch: (...args) => (network.online ? nodeFetch(...args) : Promise.reject(new Error("fetch failed"))),
};

export default {
  configure() {},
  refresh: async () => tellAll(),
  addEventListener(listener) {
    listeners.add(listener);
    listener(state());
    return () => listeners.delete(listener);
  },
};
