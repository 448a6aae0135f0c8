import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { runCommand, writeOf, type Outcome } from '../desktop/commands';
import type { Desktop } from '../desktop/Desktop';
import { parseCall, type Call } from '../urls';
import { Clock } from './Clock';
import { countDown, isIgnored, type Faults } from './faults';
import { sendReply } from './sendReply';

/** Puts a desktop on the network, with whatever faults are set when each request arrives. */
export class StandInServer {
  requests: string[] = [];
  peakInFlight = 0;
  private readonly inFlight = new Set<ServerResponse>();
  private readonly clock = new Clock();
  private readonly server: Server;
  private stopped: Promise<unknown> = Promise.resolve();

  constructor(
    readonly desktop: Desktop,
    readonly host: string,
    public port: number,
    public faults: Faults,
  ) {
    this.server = createServer((request, response) => this.serve(request.url ?? '/', response));
  }

  read(url: string): string {
    const outcome = runCommand(this.desktop, parseCall(url));
    if (typeof outcome === 'string') throw new Error(`xLights never answers ${url}.`);
    return outcome.body;
  }

  async stop(): Promise<void> {
    if (this.server.listening) {
      this.clock.abandonAll();
      this.stopped = new Promise((resolve) => this.server.close(resolve));
      this.server.closeAllConnections();
    }
    await this.stopped;
  }

  async restart(): Promise<void> {
    await this.stop();
    await once(this.server.listen(this.port, this.host), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
  }

  private async serve(url: string, response: ServerResponse): Promise<void> {
    this.requests.push(url);
    this.inFlight.add(response);
    this.peakInFlight = Math.max(this.peakInFlight, this.inFlight.size);
    response.on('close', () => this.inFlight.delete(response));

    const call = parseCall(url);
    const outcome = this.preempt(url) ?? (await this.run(call));
    if (outcome === 'hang') return;
    await this.clock.wait(this.faults.delayMs);
    this.inFlight.delete(response);
    if (outcome === 'drop') response.destroy();
    else sendReply(response, call.command, outcome);
  }

  private preempt(url: string): Outcome | undefined {
    const { hang, status, intercept } = this.faults;
    if (hang) return 'hang';
    return status
      ? { status, body: `The stand-in was set to answer ${status}.` }
      : intercept?.(url);
  }

  private async run(call: Call): Promise<Outcome> {
    const { faults } = this;
    const isWrite = call.command === 'setModelProperty';
    const ignoreWrite = isWrite && isIgnored(faults, writeOf(call));
    const dies = isWrite && countDown(faults, 'dieAfterWrite');
    await this.clock.takeTurn(faults.serviceMs);
    if (isWrite) await this.clock.wait(faults.writeDelayMs);
    if (call.command === 'uploadController') await this.clock.wait(faults.uploadDelayMs);

    const { version, upload } = this.faults;
    const outcome = runCommand(this.desktop, call, { version, upload, ignoreWrite });
    if (!dies) return outcome;
    await this.stop();
    return 'hang';
  }
}
