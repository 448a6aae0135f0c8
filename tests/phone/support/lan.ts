import { loadRecording, startStandIn } from '../../../tools/stand-in';

/**
 * The phone's network. Each desktop has a fixed address on it, which leads over real HTTP to a
 * stand-in on a free port. Any other loopback address refuses without a socket being opened, so a
 * real xLights on the same computer is never touched.
 */
const desktops = new Map();
const inFlight = new Set();
let gate = null;
let blockedWith = null;

export const SUBNET = { ipAddress: '127.0.5.2', subnet: '255.255.255.248' };
export const DESKTOP = { host: '127.0.5.4', port: 49913 };
export const OTHER_DESKTOP = { host: '127.0.5.6', port: 49914 };

/** Every URL that the app has asked for. */
export const requests = [];
/** Those that were not for a loopback address. One of them fails the test. */
export const strayRequests = [];

export async function startDesktop({ show = 'yard', at = DESKTOP, faults = {} } = {}) {
  const desktop = await startStandIn({ show: loadRecording(show), faults });
  desktops.set(`${at.host}:${at.port}`, desktop);
  return desktop;
}

/** Keeps matching requests on their way until the returned function is called. */
export function holdRequests(pattern) {
  let release;
  const opened = new Promise((resolve) => (release = resolve));
  gate = { pattern, opened, release };
  return release;
}

/** Makes the phone itself fail each request with this reason, or with null lets them out again. */
export function blockRequests(reason) {
  blockedWith = reason;
}

async function send(url, init) {
  const [, host = '', port = '', path] = /^http:\/\/([^/:]+)(:\d+)?(\/.*)$/.exec(url) ?? [];
  requests.push(url);
  if (!/^127(\.\d+){3}$/.test(host)) {
    strayRequests.push(url);
    throw new Error(`${url} is not on the test network.`);
  }
  if (gate?.pattern.test(url)) await gate.opened;
  const desktop = desktops.get(host + port);
  if (blockedWith || !desktop) {
    throw new Error(`fetch failed: ${blockedWith ?? 'Could not connect to the server.'}`);
  }
  return globalThis.fromNode.fetch(`http://${desktop.host}:${desktop.port}${path}`, init);
}

export function installFetch() {
  globalThis.AbortController = globalThis.fromNode.AbortController;
  globalThis.fetch = (url, init) => {
    const reply = send(url, init).finally(() => inFlight.delete(reply));
    inFlight.add(reply);
    return reply;
  };
}

export async function closeLan() {
  const running = [...desktops.values()];
  desktops.clear();
  gate?.release();
  await Promise.all(running.map((desktop) => desktop.stop()));
  do {
    await Promise.allSettled(inFlight);
    await new Promise((resolve) => setTimeout(resolve));
  } while (inFlight.size > 0);
  gate = blockedWith = null;
  requests.length = 0;
}
