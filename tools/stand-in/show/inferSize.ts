import { toInteger, type Attributes, type Size, type Span } from './types';

/** What port maps showed of a model: its whole length, or some strings, keyed from 0. */
export interface Sightings {
  whole?: number;
  strings: Map<number, { start: number; channels: number }>;
}

interface Shape {
  strings: number;
  nodesPerString: number;
  /** Several arches or canes in one model still hang on a single port. */
  onOnePort?: boolean;
}

/** Port maps hold exact sizes. Attributes fill in for a model or string that they leave out. */
export function inferSize(attributes: Attributes, sightings?: Sightings): Size {
  const size = sizeFromAttributes(attributes);
  if (!sightings) return size;
  if (sightings.whole !== undefined) {
    const strings = evenSpans(sightings.whole, size.strings.length, size.channelsPerNode);
    return { ...size, channels: sightings.whole, strings };
  }
  const seen = [...sightings.strings];
  const origin = Math.min(...seen.map(([, string]) => string.start));
  const count = Math.max(...seen.map(([index]) => index + 1));
  if (seen.length < Math.max(count, size.strings.length)) return size;
  const strings = seen
    .sort(([a], [b]) => a - b)
    .map(([, { start, channels }]) => ({ offset: start - origin, channels }));
  return { ...size, strings, channels: Math.max(...strings.map((s) => s.offset + s.channels)) };
}

function sizeFromAttributes(attributes: Attributes): Size {
  const stringType = attributes.StringType ?? 'RGB Nodes';
  const channelsPerNode = channelsPerNodeOf(stringType);
  const { strings, nodesPerString, onOnePort } = shapeOf(attributes);
  const addressable = /Nodes|^Node /.test(stringType) || attributes.DisplayAs === 'Custom';
  const channels = Math.round(strings * (addressable ? nodesPerString : 1)) * channelsPerNode;
  const spans = evenSpans(channels, onOnePort ? 1 : strings, channelsPerNode);
  return { channels, channelsPerNode, strings: spans };
}

function evenSpans(channels: number, count: number, channelsPerNode: number): Span[] {
  const boundary = (index: number): number =>
    Math.floor((index * channels) / channelsPerNode / count) * channelsPerNode;
  return Array.from({ length: count }, (_, index) => ({
    offset: boundary(index),
    channels: boundary(index + 1) - boundary(index),
  }));
}

function channelsPerNodeOf(stringType: string): number {
  if (/Single Color|^Strobes/.test(stringType)) return 1;
  const colours = /\b[RGBW]{3,5}\b/.exec(stringType);
  return colours ? colours[0].length : 3;
}

function shapeOf(attributes: Attributes): Shape {
  /** The first of these attributes that is set. Releases before 2026.04 use `parm1..3`. */
  const number = (...keys: string[]): number =>
    keys.map((key) => toInteger(attributes[key])).find((value) => value > 0) ?? 1;
  const shared = (nodes: number, strings: number): Shape => ({
    strings,
    nodesPerString: nodes / strings,
  });
  const strings = number('NumStrings', 'NumArches', 'NumCanes', 'parm1');
  const nodes = number('NodesPerString', 'NodesPerArch', 'NodesPerCane', 'parm2');
  const type = attributes.DisplayAs ?? '';

  if (/^Dmx|^Channel Block/.test(type)) {
    const channels = number('DmxChannelCount', 'NumChannels', 'parm1');
    return { strings: channels, nodesPerString: 1, onOnePort: true };
  }
  switch (type) {
    case 'Arches':
    case 'Candy Canes':
      return { strings, nodesPerString: nodes, onOnePort: true };
    case 'Custom':
      return shared(highestCustomNode(attributes), number('CustomStrings'));
    case 'Poly Line':
    case 'MultiPoint':
      return shared(nodes, number('PolyStrings', 'MultiStrings'));
    case 'Cube':
      return shared(
        number('CubeWidth', 'parm1') * number('CubeHeight', 'parm2') * number('CubeDepth', 'parm3'),
        number('Strings'),
      );
    case 'Spinner':
      return {
        strings,
        nodesPerString: number('NodesPerArm', 'parm2') * number('ArmsPerString', 'parm3'),
      };
    case 'Window Frame': {
      const { TopNodes, SideNodes, BottomNodes, parm1, parm2, parm3 } = attributes;
      const ends = toInteger(TopNodes ?? parm1) + toInteger(BottomNodes ?? parm3);
      return shared(ends + 2 * toInteger(SideNodes ?? parm2), 1);
    }
    default:
      return { strings, nodesPerString: nodes };
  }
}

function highestCustomNode({ CustomModelCompressed, CustomModel }: Attributes): number {
  // The compressed form lists `node,row,column;`, the older one a grid of node numbers.
  const cells = CustomModelCompressed?.split(';') ?? CustomModel?.split(/[,;|]/) ?? [];
  return cells.reduce((highest, cell) => Math.max(highest, toInteger(cell)), 1);
}
