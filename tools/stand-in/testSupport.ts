import { afterEach } from '@jest/globals';
import { loadRecording, startStandIn, type Faults, type StandIn } from './index';
import { parseModel, type RecordedModel } from './show/recordedReplies';
import { modelUrl } from './urls';

/** Gives a way to start stand-ins that are stopped after each test. */
export function standInStarter(): (show?: string, faults?: Faults) => Promise<StandIn> {
  const started: StandIn[] = [];
  afterEach(async () => {
    await Promise.all(started.splice(0).map((standIn) => standIn.stop()));
  });
  return async (show = 'yard', faults) => {
    const standIn = await startStandIn({ show: loadRecording(show), faults });
    started.push(standIn);
    return standIn;
  };
}

export async function get(
  { host, port }: Pick<StandIn, 'host' | 'port'>,
  url: string,
  init?: RequestInit,
): Promise<{ status: number; body: string }> {
  const response = await fetch(`http://${host}:${port}${url}`, init);
  return { status: response.status, body: await response.text() };
}

export const modelOf = (standIn: StandIn, name: string): RecordedModel | undefined =>
  parseModel(standIn.read(modelUrl(name)));
