import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { seededChooser } from '../../../tools/live/randomMove';

/** A proxy on loopback that drops, cuts, stalls and delays replies, which reorders them. */
export async function startBadLink(target, seed) {
  const choose = seededChooser(seed);
  const sockets = new Set();
  const link = { host: '127.0.0.1', port: 0, mishaps: [], met: new Set(), close };
  const server = createServer((phone) => {
    const desktop = connect(target.port, target.host);
    for (const socket of [phone, desktop]) {
      sockets.add(socket);
      socket.on('error', () => phone.destroy()).on('close', () => sockets.delete(socket));
    }
    phone.pipe(desktop);
    phone.on('close', () => desktop.destroy());
    let reply = Buffer.alloc(0);
    desktop.on('data', (chunk) => {
      reply = Buffer.concat([reply, chunk]);
      const bodyAt = reply.indexOf('\r\n\r\n') + 4;
      const length = Number(
        /content-length: (\d+)/i.exec(reply.toString('latin1', 0, bodyAt))?.[1],
      );
      if (reply.length < bodyAt + length) return;
      const mishap = choose(link.mishaps);
      link.met.add(mishap);
      if (mishap === 'drop') phone.destroy();
      else if (mishap === 'cut') phone.end(reply.subarray(0, bodyAt + Math.floor(length / 2)));
      else if (mishap !== 'stall') setTimeout(() => phone.end(reply), mishap === 'late' ? 400 : 0);
    });
    desktop.on('end', () => reply.length === 0 && phone.destroy());
  }).listen(0, link.host);
  await once(server, 'listening');
  link.port = server.address().port;
  function close() {
    sockets.forEach((socket) => socket.destroy());
    server.close();
  }
  return link;
}
