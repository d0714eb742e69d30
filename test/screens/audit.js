import { AxeBuilder } from '@axe-core/playwright';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

export const accessibilityFaults = async (page) => {
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false, resultTypes: ['violations'] })
    .withTags(WCAG_AA)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`),
  );
};

/** Small touch targets, text cut off sideways, and keys or values that were never worded. */
export const layoutFaults = (page) =>
  page.evaluate(() => {
    const MIN_TARGET = 43.5;
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
      );
    const describe = (element) => (element.ariaLabel ?? element.textContent).slice(0, 60);
    // Seven calendar columns and a zoomed-out map cannot give each cell 44 points.
    const isDense = (element) => element.closest('[data-testid=dense-grid]');
    const scrollsSideways = (element) =>
      Boolean(element) &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

    const small = shown(
      'button, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], input, textarea',
    ).filter((element) => {
      const { width, height } = element.getBoundingClientRect();
      return Math.min(width, height) < MIN_TARGET && !isDense(element);
    });

    const texts = shown('[dir=auto]');
    const cut = texts.filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (
        (left < -1 || right > window.innerWidth + 1) &&
        !isDense(element) &&
        !scrollsSideways(element)
      );
    });
    const unworded = texts.filter(({ textContent }) =>
      /^[a-z]+(\.[a-zA-Z_]+){2,}$|^(common|errors)\.|\{\{|undefined|NaN|\bnull\b|Invalid date|\[object/.test(
        textContent,
      ),
    );

    return [
      ...small.map((element) => `small target: ${describe(element)}`),
      ...cut.map((element) => `off screen: ${describe(element)}`),
      ...unworded.map((element) => `unworded: ${describe(element)}`),
    ];
  });

/** Does to the page what a phone's large-text setting does to the app. */
export const enlargeText = (page, scale) =>
  page.evaluate((factor) => {
    const sized = [...document.querySelectorAll('[dir=auto]')]
      .filter(
        (element) =>
          !element.closest('[aria-hidden=true], [role=tab][aria-label], [data-testid=plan]'),
      )
      .map((element) => [element, getComputedStyle(element)])
      .map(([element, { fontSize, lineHeight }]) => ({ element, fontSize, lineHeight }));
    for (const { element, fontSize, lineHeight } of sized) {
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, scale);
