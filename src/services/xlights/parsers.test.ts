import * as fc from 'fast-check';
import { DesktopError } from '@/utils/failure';
import { loadRecording } from '../../../tools/stand-in';
import { mendJson } from './mendJson';
import { parseControllers } from './parseControllers';
import { parseGroup, parseModel, parseNames } from './parseModel';
import { parsePortMap } from './parsePortMap';

const RUNS = { seed: 1, numRuns: 1000 };

it('mends what xLights breaks, and keeps every string exact', () => {
  const text = fc.string({ unit: fc.constantFrom(...'[,{}]"\\\t\n\r aé', '[,{') });
  const rawly = (value) => `"${value.replace(/["\\]/g, '\\$&')}"`;
  const property = fc.property(text, text, (name, description) => {
    const body = `{"ports": [,{"name":${rawly(name)},\n"description":${rawly(description)}}]}`;
    expect(JSON.parse(mendJson(body))).toEqual({ ports: [{ name, description }] });
  });
  fc.assert(property, RUNS);
});

it('leaves sound JSON alone', () => {
  fc.assert(
    fc.property(fc.json(), (json) => mendJson(json) === json),
    RUNS,
  );
});

it('reads a model with megabytes of text in one attribute', () => {
  const CustomModel = '1,\\;'.repeat(2_000_000);
  expect(
    parseModel(JSON.stringify({ name: 'Big', CustomModel }), 'Big').extra.CustomModel,
  ).toHaveLength(CustomModel.length);
});

it.each([
  'null',
  '["Arch"]',
  '{}',
  '{"name":""}',
  '{"name":"Arch","Controller":2}',
  '{"name":"Arch","ControllerConnection":null}',
  '{"name":"Arch","ControllerConnection":"1"}',
  '{"name":"Arch","ControllerConnection":["1"]}',
  '{"name":"Arch","ControllerConnection":{"Port":1}}',
])('does not guess at the wiring in %s', (body) => {
  expect(() => parseModel(body, 'Arch')).toThrow("Couldn't read");
});

const yard = loadRecording('yard');

it.each([
  ['/getControllers', parseControllers],
  ['/getControllerPortMap?name=Front%20Yard', parsePortMap],
  ['/getModel?model=Bush%20A2', parseModel],
  ['/getModel?model=Arches', parseGroup],
  ['/getModels', parseNames],
])('gives data or a clear error for any damaged reply to %s', (url, parse) => {
  const body = yard[url];
  const scrap = fc.oneof(
    fc.constantFrom('', '"', '-', 'null', '1e999', '{}', '[', '\\'),
    fc.json(),
  );
  const damaged = fc
    .tuple(fc.nat(body.length), fc.nat(12), scrap)
    .map(([at, cut, text]) => body.slice(0, at) + text + body.slice(at + cut));
  const property = fc.property(fc.oneof(damaged, fc.json(), fc.string()), (reply) => {
    try {
      return typeof parse(reply, 'it') === 'object';
    } catch (error) {
      return error instanceof DesktopError && error.message.startsWith("Couldn't read");
    }
  });
  fc.assert(property, RUNS);
});
