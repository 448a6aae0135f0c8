import type {
  Controller,
  ControllerList,
  DesktopStatus,
  Model,
  ModelGroup,
  PortMap,
  Wiring,
  WiringField,
} from '@/types/show';

export type Priority = 'background' | 'visible' | 'tapped';

export interface ReadOptions {
  priority?: Priority;
  signal?: AbortSignal;
}

export interface DesktopReader {
  getStatus(options?: ReadOptions): Promise<DesktopStatus>;
  getControllers(options?: ReadOptions): Promise<ControllerList>;
  /** xLights never answers for a name that is not in `getControllers`. */
  getPortMap(controller: string, options?: ReadOptions): Promise<PortMap>;
  getModelNames(options?: ReadOptions): Promise<string[]>;
  getGroupNames(options?: ReadOptions): Promise<string[]>;
  getModel(name: string, options?: ReadOptions): Promise<Model>;
  getGroup(name: string, options?: ReadOptions): Promise<ModelGroup>;
}

/**
 * Writes land on whichever model the desktop has selected, so every setter needs a claim first
 * (see claim.ts).
 */
export interface DesktopEditor extends DesktopReader {
  /** Reads a model once the desktop has finished its queued work. A release must follow this. */
  getSettledModel(name: string): Promise<Model>;
  /** Empties the selection, if the group is in the preview that the desktop shows. */
  releaseSelection(group: string): Promise<void>;
  setTransparency(model: string, value: number): Promise<void>;
  /** Gives the model as read back. `host` is the controller whose protocols apply to it just now. */
  setWiring(
    model: Model,
    field: WiringField,
    wanted: Wiring,
    host: Controller | undefined,
  ): Promise<Model>;
}

/** Told when a long command outlasts the timeout setting, and again when it ends. */
export type SlowListener = (isSlow: boolean) => void;

/** Everything the app asks of the desktop. Failures are thrown as DesktopError. */
export interface DesktopClient extends DesktopReader {
  /** Resolves to the desktop's own words. */
  upload(ip: string, onSlow: SlowListener): Promise<string>;
  saveLayout(onSlow: SlowListener): Promise<string>;
  /** Holds back every other request until `work` ends. */
  edit<T>(work: (editor: DesktopEditor) => Promise<T>, onSlow: SlowListener): Promise<T>;
}
