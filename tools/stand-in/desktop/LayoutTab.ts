import { applyEdit, showProperties, wiringOf } from '../rules/edits';
import type { Group, Model, Show } from '../show/types';

export interface Write {
  model: string;
  key: string;
  data: string;
}

/** Keys after which xLights rebuilds its model list even when nothing changed. */
const ALWAYS_REBUILDING = new Set([
  'Controller',
  'ModelChain',
  'ModelControllerConnectionPort',
  'ModelControllerConnectionProtocol',
  'ModelStartChannel',
  'SubModels',
]);

/** The desktop's Layout tab, whose selection decides which model a write lands on. */
export class LayoutTab {
  private preview = 'Default';
  /** Selected rows of the model list. */
  private selection: Model[] = [];
  /** The model being edited; none while a group is. */
  private target?: Model;

  showPreview(name: string): void {
    this.preview = name;
    this.selectOnly(undefined);
  }

  click(show: Show, name: string): void {
    const model = show.models.get(name);
    if (!model && !show.groups.has(name)) throw new Error(`The show has no model "${name}".`);
    this.selectOnly(model);
    if (model) showProperties(show, model);
  }

  forget(name: string): void {
    if (this.selection.some((model) => model.name === name)) this.selectOnly(undefined);
  }

  write(show: Show, { model: name, key, data }: Write, groupsRelease: boolean): void {
    const group = show.groups.get(name);
    if (group && groupsRelease && this.isInPreview(group)) this.target = undefined;
    const named = show.models.get(name);
    if (named && this.lists(show, named)) this.addToSelection(show, named);

    const { target } = this;
    const before = target && wiringOf(target);
    if (target) applyEdit(show, target, key, data);
    if (ALWAYS_REBUILDING.has(key) || (target && wiringOf(target)) !== before) {
      this.selectOnly(target);
      if (target) showProperties(show, target);
    }
  }

  private addToSelection(show: Show, model: Model): void {
    if (!this.selection.includes(model)) this.selection.push(model);
    this.target ??= [...show.models.values()].find((row) => this.selection.includes(row));
    if (this.selection.length === 1) showProperties(show, model);
  }

  private selectOnly(model: Model | undefined): void {
    this.selection = model ? [model] : [];
    this.target = model;
  }

  /** A preview also lists the direct members of its groups, wherever they belong. */
  private lists(show: Show, model: Model): boolean {
    if (this.isInPreview(model)) return true;
    return [...show.groups.values()].some(
      (group) => this.isInPreview(group) && group.members.includes(model.name),
    );
  }

  private isInPreview({ attributes: { LayoutGroup } }: Model | Group): boolean {
    if (this.preview === 'All Models' || this.preview === LayoutGroup) return true;
    return LayoutGroup === 'All Previews' && this.preview !== 'Unassigned';
  }
}
