import type { RecordedController, RecordedEntry } from './recordedReplies';
import type { Universes } from './types';

const SPLIT_INTO_UNIVERSES = new Set(['E131', 'ArtNet', 'KINET', 'OPC', 'xxx Ethernet']);
const USUAL_SIZE = 510;
const LARGEST_USUAL_SIZE = 512;

interface Landmark {
  universe: number;
  /** Of the universe's first channel, from the controller's. */
  offset: number;
  /** The universe has at least this many channels. */
  reach: number;
}

/** xLights never sends a controller's universes, so they are worked out from its port map. */
export function inferUniverses(
  controller: RecordedController,
  entries: RecordedEntry[],
  blocksAreNumberedById: boolean,
): Universes {
  const landmarks = entries
    .filter((entry) => entry.universe >= 0)
    .map((entry) => ({
      universe: entry.universe,
      offset: entry.startchannel - entry.universestartchannel + 1 - controller.startchannel,
      reach: entry.universestartchannel,
    }));
  const [known] = landmarks;
  if (!SPLIT_INTO_UNIVERSES.has(controller.protocol)) {
    const usesId = blocksAreNumberedById || controller.type !== 'Ethernet';
    return { first: known?.universe ?? (usesId ? controller.id : 1) };
  }
  const size = inferSize(controller.channels, landmarks);
  return { first: known ? known.universe - Math.floor(known.offset / size) : 1, size };
}

function inferSize(channels: number, landmarks: Landmark[]): number {
  const [a] = landmarks;
  const b = landmarks.find((landmark) => landmark.universe !== a?.universe);
  if (a && b) return Math.max(1, Math.round((b.offset - a.offset) / (b.universe - a.universe)));
  const fits = (size: number): boolean =>
    size > 0 &&
    channels % size === 0 &&
    landmarks.every(({ offset, reach }) => offset % size === 0 && reach <= size);
  return [USUAL_SIZE, LARGEST_USUAL_SIZE, a?.offset ?? 0, channels].find(fits) ?? USUAL_SIZE;
}
