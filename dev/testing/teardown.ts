import { cleanupAsync } from "@testing-library/react-native/pure";

// The automatic cleanup yields to the event loop before unmounting, where an app timer could update
// state outside `act`.
process.env.RNTL_SKIP_AUTO_CLEANUP = "true";
afterEach(cleanupAsync);

// SWR's retry and ky's timeout outlive the app's unmounting, and would keep Jest from exiting.
const timeouts: NodeJS.Timeout[] = [];
const { clearTimeout: clearRealTimeout } = globalThis;
globalThis.setTimeout = new Proxy(globalThis.setTimeout, {
  apply(setRealTimeout, thisArgument, parameters) {
    const timeout = Reflect.apply(setRealTimeout, thisArgument, parameters);
    timeouts.push(timeout);
    return timeout;
  },
});
afterAll(() => timeouts.forEach(clearRealTimeout));
