import type { Recording } from '../recordings';
import { applyEdit } from '../rules/edits';
import { remove, rename } from '../rules/names';
import { LayoutTab } from './LayoutTab';
import { OpenShow } from './OpenShow';

/** What a person at the desktop does. */
export interface DesktopControls {
  click(model: string): void;
  /** `Default`, `All Models`, or a layout group. Clears the selection. */
  showPreview(name: string): void;
  /** A property write that lands on this very model, with the selection untouched. */
  edit(model: string, key: string, data: string): void;
  rename(from: string, to: string): void;
  remove(model: string): void;
  openShow(show: Recording, folder: string): void;
  readonly saves: number;
}

export class Desktop implements DesktopControls {
  show: OpenShow;
  folder: string;
  layoutTab = new LayoutTab();
  saves = 0;

  constructor(recording: Recording) {
    this.show = new OpenShow(recording);
    this.folder = recording['/getShowFolder'] ?? '/shows/Stand-in';
  }

  click(model: string): void {
    this.show.change((show) => this.layoutTab.click(show, model));
  }

  showPreview(name: string): void {
    this.layoutTab.showPreview(name);
  }

  edit(name: string, key: string, data: string): void {
    this.show.change((show) => {
      const model = show.models.get(name);
      if (!model) throw new Error(`The show has no model "${name}".`);
      applyEdit(show, model, key, data);
    });
  }

  rename(from: string, to: string): void {
    this.show.change((show) => rename(show, from, to));
  }

  remove(model: string): void {
    this.show.change((show) => remove(show, model));
    this.layoutTab.forget(model);
  }

  openShow(recording: Recording, folder: string): void {
    this.show = new OpenShow(recording);
    this.folder = folder;
    this.layoutTab = new LayoutTab();
  }
}
