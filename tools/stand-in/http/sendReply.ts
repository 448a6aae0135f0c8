import type { ServerResponse } from 'node:http';
import type { Reply } from '../desktop/commands';

/** The key under which `Accept: application/json` makes xLights wrap a successful reply. */
const WRAPPERS = new Map([
  ['getVersion', 'version'],
  ['getShowFolder', 'folder'],
  ['getControllers', 'controllers'],
  ['getControllerPortMap', 'controllerportmap'],
  ['getModels', 'models'],
  ['getModel', 'model'],
]);

export function sendReply(response: ServerResponse, command: string, plain: Reply): void {
  if (plain.isBare) {
    response.writeHead(plain.status, { 'Content-Type': 'text/html; utf-8' }).end(plain.body);
    return;
  }
  const wantsJson = response.req.headers.accept === 'application/json';
  const { status, body, isJson } = wantsJson ? wrapped(command, plain) : plain;
  response.writeHead(status, {
    'Access-Control-Allow-Origin': '*',
    'Cache-Control': 'private, s-maxage=0, max-age=0, must-revalidate',
    Connection: 'close',
    'Content-Length': Buffer.byteLength(body),
    'Content-Type': isJson ? 'application/json; utf-8' : 'text/plain; utf-8',
  });
  response.end(body);
}

function wrapped(command: string, { status, body, isJson }: Reply): Reply {
  const key = status === 200 ? WRAPPERS.get(command) : undefined;
  if (isJson && !key) return { status, body, isJson };
  return { status, isJson: true, body: `{"${key ?? 'msg'}":${isJson ? body : `"${body}"`}}` };
}
