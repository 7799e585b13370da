// Timers stay real, so that real servers can answer. A test can still jump ahead, which fires the timers that fall due.

const real = { now: Date.now, setTimeout, clearTimeout };
const pending = new Map();
let offset = 0;

export const clock = {
  install() {
    Date.now = () => real.now() + offset;
    global.Date = new Proxy(Date, {
      construct: (RealDate, args, made) => Reflect.construct(RealDate, args.length ? args : [Date.now()], made),
    });
    global.clearTimeout = timer => {
      pending.delete(timer);
      real.clearTimeout(timer);
    };
    global.setTimeout = (act, delay = 0, ...args) => {
      const fire = () => {
        clearTimeout(timer);
        act(...args);
      };
      const timer = real.setTimeout(fire, delay);
      pending.set(timer, { dueAt: Date.now() + delay, fire });
      return timer;
    };
  },
  set(at) {
    offset = at - real.now();
    pending.clear();
  },
  jump(milliseconds) {
    offset += milliseconds;
    for (const [timer, { dueAt, fire }] of [...pending]) if (pending.has(timer) && dueAt <= Date.now()) fire();
  },
};
