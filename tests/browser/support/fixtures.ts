import { test as base, expect } from '@playwright/test';
import { Operator } from '../../../tools/browser/Operator';
import { WEB_EXPORT } from '../../../tools/expo';
import { serveApp } from '../../../tools/serve/serveApp';
import { loadRecording, startStandIn } from '../../../tools/stand-in';

export { expect };

export const test = base.extend({
  appHost: ['127.0.0.1', { option: true }],

  /** Starts stand-ins for one test. */
  start: async ({ page: _page }, provide) => {
    const running = [];
    await provide(async (show = 'yard', options = {}) => {
      const standIn = await startStandIn({
        show: typeof show === 'string' ? loadRecording(show) : show,
        ...options,
      });
      running.push(standIn);
      return standIn;
    });
    await Promise.all(running.map((standIn) => standIn.stop()));
  },

  /** Where the page may send requests, beside the app's own server. A test adds to it. */
  allowed: async ({ page: _page }, provide) => provide([]),

  /** The app, freshly installed. Every test proves that it asked nobody else, and threw nothing. */
  app: async ({ page, context, appHost, allowed }, provide) => {
    const { server, port } = await serveApp(WEB_EXPORT, appHost, 0);
    const [hosts, errors] = [new Set(), []];
    context.on(
      'request',
      (request) => request.url().startsWith('http') && hosts.add(new URL(request.url()).host),
    );
    page.on('pageerror', (error) => errors.push(error.message));
    await page.goto(`http://${appHost}:${port}/`);
    const operator = new Operator(page);
    const enter = operator.enter.bind(operator);
    operator.enter = (address, label) => {
      allowed.push(`${address.host}:${address.port}`);
      return enter(address, label);
    };
    await provide(operator);
    server.closeAllConnections();
    server.close();
    const isAllowed = (host) =>
      [`${appHost}:${port}`, ...allowed].some((rule) =>
        typeof rule === 'string' ? rule === host : rule.test(host),
      );
    expect([...hosts].filter((host) => !isAllowed(host))).toEqual([]);
    expect(errors).toEqual([]);
  },

  /** Connects the app to a new stand-in. */
  connect: async ({ app, start }, provide) =>
    provide(async (show, options) => {
      const standIn = await start(show, options);
      await app.connect(standIn, 'Show PC');
      return standIn;
    }),
});

export const entriesOn = (app, port) => app.part(`port ${port}`).getByTestId('chain-entry');

export const rowOf = (app, name) =>
  app.part('controller-row').filter({ has: app.page.getByText(name, { exact: true }) });

export const writesTo = (standIn) =>
  standIn.requests.filter((url) => url.startsWith('/setModelProperty'));

export const modelOn = (standIn, name) =>
  JSON.parse(standIn.read(`/getModel?model=${encodeURIComponent(name)}`));

export async function draftMove(app, model, picks) {
  await app.openModel(model);
  await app.tap('Edit');
  for (const [label, choice] of Object.entries(picks)) await app.pick(label, choice);
}

export async function moveModel(app, model, picks) {
  await draftMove(app, model, picks);
  await app.tap('Save');
  await expect(app.part('toast')).toContainText(`Moved ${model}`);
}

export async function setTimeoutTo(app, seconds) {
  await app.tab('Settings');
  await app.pick('Request timeout', `${seconds} seconds`);
  await app.tab('Controllers');
}

export async function pullToRefresh({ page }) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, y) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 200, y }] : [] });
  await touch('touchStart', 250);
  for (const y of [300, 380, 460]) await touch('touchMove', y);
  await touch('touchEnd');
}
