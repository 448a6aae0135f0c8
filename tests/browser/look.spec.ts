import { AxeBuilder } from '@axe-core/playwright';
import { draftMove, expect, test } from './support/fixtures';

const LONG_NAME = 'WLED Eth01 #1 (Matrix- Mega Triangle & Star Wreath Topper)';

const VIEWS = {
  'small, largest text, light': {
    viewport: { width: 320, height: 568 },
    colorScheme: 'light',
    textSize: '200%',
  },
  'phone, light': { viewport: { width: 390, height: 844 }, colorScheme: 'light', textSize: '100%' },
  'phone, dark': { viewport: { width: 390, height: 844 }, colorScheme: 'dark', textSize: '100%' },
  'tablet, light': {
    viewport: { width: 820, height: 1180 },
    colorScheme: 'light',
    textSize: '100%',
  },
};

/** Runs in the page. Lists the targets that are too small and the text that is cut off. */
function layoutFaults() {
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    element.getBoundingClientRect().top > -500;
  const describe = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const targets = [
    ...document.querySelectorAll(
      'button, input, select, [role=button], [role=tab], [role=radio], [role=checkbox]',
    ),
  ];
  const small = targets
    .filter(isShown)
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 48);
  const cut = [...document.querySelectorAll('[dir=auto]:not(input)')]
    .filter(isShown)
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < 0 || right > window.innerWidth || element.scrollWidth > element.clientWidth + 2;
    });
  return [
    ...small.map((each) => `small: ${describe(each)}`),
    ...cut.map((each) => `cut off: ${describe(each)}`),
  ];
}

for (const [view, { textSize, ...options }] of Object.entries(VIEWS)) {
  test.describe(view, () => {
    test.use({ ...options, appHost: '127.0.89.10' });

    test('every screen is accessible, uncut and easy to tap', async ({
      app,
      start,
      page,
      allowed,
    }) => {
      test.slow();
      allowed.push(/^127\.0\.89\.\d+:4991[34]$/, '127.0.1.10');
      await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
      let count = 0;
      async function inspect(name, landmark) {
        await landmark.first().waitFor();
        await page.waitForFunction(() =>
          document.getAnimations().every((each) => each.effect.getTiming().iterations === Infinity),
        );
        await page.screenshot({
          path: test.info().outputPath(`${String(++count).padStart(2, '0')} ${name}.png`),
        });
        const { violations } = await new AxeBuilder({ page }).analyze();
        const found = violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
        );
        expect.soft([...found, ...(await page.evaluate(layoutFaults))], name).toEqual([]);
      }

      const standIn = await start();
      standIn.desktop.rename('Arch 2', LONG_NAME);
      standIn.desktop.edit('Cane 2', 'ModelChain', 'Beginning');
      await inspect('connect', app.field('Host'));
      await app.tap('Find my desktop');
      await inspect('scan', app.text('No xLights answered'));
      await app.tap('Close');
      await app.enter({ host: standIn.host, port: 2 });
      await app.tap('Test');
      await inspect('connect failed', app.text(/^Can't reach/));
      await app.connect(standIn, 'Show PC');
      await inspect('controllers', app.text('2 problems'));
      await app.openController('Front Yard');
      await inspect('controller', app.text('Falcon F16V4'));
      await app.scrollTo(app.button('Repair'));
      await inspect('ports', app.button('Repair'));
      await app.tap('Repair');
      await inspect('repair', app.part('repair-order'));
      await app.tap('Cancel');
      await app.tab('Models');
      await inspect('models', app.part('row'));
      await app.tap('Filter');
      await inspect('filter', app.button('Done'));
      await app.tap('Done');
      await app.openGroup('Whole Yard');
      await inspect('group', app.part('row'));
      await app.openModel(LONG_NAME);
      await app.tap(/^Other properties/);
      await app.part('fact Type').scrollIntoViewIfNeeded();
      await inspect('model', app.part('fact Type'));
      await draftMove(app, LONG_NAME, { Controller: 'Garage', Port: 'Pixel port 1' });
      await inspect('edit', app.text('After saving'));
      standIn.faults.writeDelayMs = 4000;
      await app.tap('Save');
      await inspect('saving', app.text(/^Changing/));
      standIn.faults.writeDelayMs = 0;
      await app.part('follow-up').waitFor();
      await app.openController('Front Yard');
      await app.tap('Upload outputs');
      await inspect('question', app.part('dialog'));
      await app.confirm('Upload');
      await inspect('upload failed', app.text(/power and cable/));
      await app.tap('Uploads');
      await inspect('uploads', app.button('Upload all'));
      await app.tap('Back');
      await app.tab('Settings');
      await inspect('settings', app.text('Request timeout'));
      await app.tap('Edit or delete Show PC');
      await app.button('Delete').click({ trial: true });
      await inspect('menu', app.button('Delete'));
      await app.tap('Cancel');
      await standIn.stop();
      await app.tab('Controllers');
      await inspect('unreachable', app.button('Retry'));
    });
  });
}
