import type { Locator, Page } from '@playwright/test';
import type { Address } from '@/types/connection';

/** Uses the app in a browser as a person does, by what is on screen. */
export class Operator {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Screens below the top one stay in the page, hidden. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  part(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  field(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async tap(name: string | RegExp): Promise<void> {
    await this.button(name).click();
  }

  async confirm(name: string): Promise<void> {
    await this.part('dialog').getByRole('button', { name, exact: true }).click();
  }

  async tab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Picks the choice whose label is `start`, or begins with it and a bracket. */
  async pick(label: string, start: string): Promise<void> {
    const escaped = start.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    const option = this.field(label).locator('option', {
      hasText: new RegExp(`^${escaped}( \\(|$)`),
    });
    await this.field(label).selectOption(await option.getAttribute('value'));
  }

  async enter({ host, port }: Address, label = ''): Promise<void> {
    await this.field('Host').fill(host);
    await this.field('Port').fill(String(port));
    await this.field('Label (optional)').fill(label);
  }

  async connect(address: Address, label = ''): Promise<void> {
    await this.enter(address, label);
    await this.tap('Save');
    await this.part('desktop-pill').waitFor();
  }

  async openController(name: string): Promise<void> {
    await this.openFromList('Controllers', 'controller-row', name);
  }

  async openModel(name: string): Promise<void> {
    await this.openFromList('Models', 'row', name);
  }

  async openGroup(name: string): Promise<void> {
    await this.openFromList('Models', 'row', name, 'Groups');
  }

  /** Scrolls the screen's list until `target` is drawn. */
  async scrollTo(target: Locator): Promise<void> {
    const { width, height } = this.page.viewportSize() ?? { width: 0, height: 0 };
    await this.page.mouse.move(width / 2, height / 2);
    for (let turn = 0; turn < 100 && (await target.count()) === 0; turn++) {
      await this.page.mouse.wheel(0, 300);
      await this.page.waitForTimeout(60);
    }
    await target.first().scrollIntoViewIfNeeded();
  }

  private async openFromList(tab: string, row: string, name: string, segment = tab): Promise<void> {
    const search = this.page.getByRole('searchbox');
    await this.tab(tab);
    // A second tap on the open tab goes back to its list.
    await this.tab(tab);
    if (tab === 'Models') await this.page.getByRole('radio', { name: segment }).click();
    await search.fill(name);
    await this.part(row)
      .filter({ has: this.page.getByText(name, { exact: true }) })
      .click();
    await this.page.getByRole('heading', { name, exact: true }).waitFor();
  }
}
