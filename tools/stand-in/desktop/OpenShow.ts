import type { Recording } from '../recordings';
import { renderRead } from '../replies/renderRead';
import { readShow } from '../show/readShow';
import type { Show } from '../show/types';
import { canonicalUrl, parseCall, type Call } from '../urls';

/** A recording and its simulation. A read stays verbatim until the simulation says it changed. */
export class OpenShow {
  private readonly recorded: Map<string, string>;
  private readonly renderedAtOpening = new Map<string, string | undefined>();
  private readonly currentBodies = new Map<string, string | undefined>();
  private atOpening?: Show;
  private edited?: Show;

  constructor(recording: Recording) {
    this.recorded = new Map(
      Object.entries(recording).map(([url, body]) => [canonicalUrl(parseCall(url)), body]),
    );
  }

  /** For looking only. Parsed on first use, so a large show starts at once. */
  get current(): Show {
    return this.edited ?? this.original();
  }

  change(action: (show: Show) => void): void {
    this.edited ??= readShow(this.recorded);
    this.currentBodies.clear();
    action(this.edited);
  }

  recordedBody(url: string): string | undefined {
    return this.recorded.get(url);
  }

  read(call: Call): string | undefined {
    const url = canonicalUrl(call);
    const recorded = this.recorded.get(url);
    if (recorded === undefined) return renderRead(this.current, call);
    if (!this.edited) return recorded;
    const now = remember(this.currentBodies, url, () => renderRead(this.current, call, recorded));
    const before = remember(this.renderedAtOpening, url, () =>
      renderRead(this.original(), call, recorded),
    );
    return now === before ? recorded : now;
  }

  private original(): Show {
    this.atOpening ??= readShow(this.recorded);
    return this.atOpening;
  }
}

function remember<T>(cache: Map<string, T | undefined>, key: string, make: () => T): T | undefined {
  if (!cache.has(key)) cache.set(key, make());
  return cache.get(key);
}
