import { createStore } from 'zustand/vanilla';
import {
  suggestCause,
  uploadOutputs,
  type UploadOutcome,
} from '@/services/operations/uploadOutputs';
import type { DesktopClient } from '@/services/xlights/DesktopClient';
import type { Controller } from '@/types/show';

export type Upload =
  | { phase: 'waiting' }
  | { phase: 'running'; startedAt: number; isSlow: boolean }
  | { phase: 'ended'; endedAt: number; outcome: UploadOutcome; suggestion: string | null };

export type UploadsState = ReadonlyMap<string, Upload>;

export const isUnderWay = (upload: Upload | undefined): boolean =>
  upload !== undefined && upload.phase !== 'ended';

interface Surroundings {
  client: DesktopClient;
  folder: () => string | null;
  /** Why nothing may be uploaded at the moment, or null. */
  obstacle: () => string | null;
  onUploaded: (controller: string) => void;
}

/** Runs uploads one after another, as xLights does, and keeps each controller's last outcome. */
export class Uploads {
  readonly store = createStore<UploadsState>(() => new Map());

  private readonly around: Surroundings;
  private line: Promise<unknown> = Promise.resolve();

  constructor(surroundings: Surroundings) {
    this.around = surroundings;
  }

  get isBusy(): boolean {
    return [...this.store.getState().values()].some(isUnderWay);
  }

  /** Resolves to null if the controller has an upload under way, or if this one is stopped. */
  start(controller: Controller): Promise<UploadOutcome | null> {
    if (isUnderWay(this.store.getState().get(controller.name))) return Promise.resolve(null);
    const ticket: Upload = { phase: 'waiting' };
    const folder = this.around.folder();
    this.set(controller.name, ticket);
    const result = this.line.then(() =>
      this.isAt(controller.name, ticket) ? this.run(controller, folder) : null,
    );
    this.line = result;
    return result;
  }

  /** Stops those that wait. The one that is running goes on: cutting it can crash xLights. */
  stop(reason = 'Stopped before its turn.'): void {
    for (const [name, { phase }] of this.store.getState()) {
      if (phase === 'waiting') this.end(name, { kind: 'notSent', text: reason });
    }
  }

  clear(): void {
    this.store.setState(new Map(), true);
  }

  private async run(controller: Controller, folder: string | null): Promise<UploadOutcome> {
    const { name } = controller;
    const startedAt = Date.now();
    const isSameShow = (): boolean => this.store.getState().has(name);
    const showRunning = (isSlow: boolean): void => {
      if (isSameShow()) this.set(name, { phase: 'running', startedAt, isSlow });
    };
    showRunning(false);
    const obstacle = this.around.obstacle();
    const outcome: UploadOutcome = obstacle
      ? { kind: 'notSent', text: obstacle }
      : await uploadOutputs(this.around.client, folder, controller, showRunning);
    if (!isSameShow()) return outcome;

    const ended = this.end(name, outcome);
    if (outcome.kind === 'uploaded') this.around.onUploaded(name);
    if (outcome.kind === 'unknown') this.stop(`The desktop may still be busy with ${name}.`);
    if (outcome.kind === 'failed') {
      void suggestCause(controller).then((suggestion) => {
        if (this.isAt(name, ended)) this.set(name, { ...ended, suggestion });
      });
    }
    return outcome;
  }

  private end(name: string, outcome: UploadOutcome): Upload & { phase: 'ended' } {
    const ended = { phase: 'ended', endedAt: Date.now(), outcome, suggestion: null } as const;
    this.set(name, ended);
    return ended;
  }

  private isAt(name: string, upload: Upload): boolean {
    return this.store.getState().get(name) === upload;
  }

  private set(name: string, upload: Upload): void {
    this.store.setState((uploads) => new Map(uploads).set(name, upload), true);
  }
}
