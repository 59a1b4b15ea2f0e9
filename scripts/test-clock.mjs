// Tests start at one moment and in one zone, whatever the machine's are. TEST_NOW and TEST_ZONE choose others.
import { ServerResponse } from 'node:http';

const USUAL_NOW = '2027-01-05T10:00:00Z';

/**
 * Moves the clock, which keeps running. It names nothing outside itself, so that it can be sent to a browser.
 * @param {number} ms
 * @returns {void}
 */
export function shiftClock(ms) {
  const realNow = Date.now;
  Date.now = () => realNow() + ms;
  globalThis.Date = new Proxy(Date, {
    construct: (Real, given, Asked) => Reflect.construct(Real, given.length > 0 ? given : [Real.now()], Asked),
  });
}

/**
 * The environment in which a Node.js process, and its threads, run on the tests' clock.
 * @returns {{ TEST_CLOCK_SHIFT_MS: string, TZ: string, NODE_OPTIONS: string }}
 */
export function testClockEnvironment() {
  const { TEST_NOW = USUAL_NOW, TEST_ZONE = 'UTC', TEST_CLOCK_SHIFT_MS } = process.env;
  if (Number.isNaN(Date.parse(TEST_NOW))) throw new RangeError(`TEST_NOW must be an instant, such as ${USUAL_NOW}.`);
  return {
    TEST_CLOCK_SHIFT_MS: TEST_CLOCK_SHIFT_MS ?? String(Date.parse(TEST_NOW) - Date.now()),
    TZ: TEST_ZONE,
    NODE_OPTIONS: `--import=${import.meta.url}`,
  };
}

// Set only in a process that was started in that environment. A bundler may load this file there a second time.
const shift = process.env['TEST_CLOCK_SHIFT_MS'];
const SHIFTED = Symbol.for('test clock');
if (shift && !(SHIFTED in globalThis)) {
  Object.assign(globalThis, { [SHIFTED]: true });
  shiftClock(Number(shift));
  // The app sets its clock by the Date header, which Node.js writes from a clock of its own.
  ServerResponse.prototype.writeHead = new Proxy(ServerResponse.prototype.writeHead, {
    apply(writeHead, /** @type {ServerResponse} */ response, given) {
      if (!response.hasHeader('date')) response.setHeader('date', new Date().toUTCString());
      return Reflect.apply(writeHead, response, given);
    },
  });
}
