// Finds what an athlete could not read or reach on the screen that a Playwright page shows.
import AxeBuilder from '@axe-core/playwright';

/** A browser ignores the phone's text size, so this scales type as far as the app lets a phone. */
export const enlargeText = (page) =>
  page.evaluate(() => {
    const scaled = (size, [tiny, large]) => {
      const points = parseFloat(size);
      return `${points * (points <= tiny ? 1.1 : points > large ? 1.3 : 1.5)}px`;
    };
    for (const { style } of document.getElementById('react-native-stylesheet').sheet.cssRules) {
      if (style?.length !== 1) continue;
      if (style.fontSize) style.fontSize = scaled(style.fontSize, [11, 20]);
      if (style.lineHeight) style.lineHeight = scaled(style.lineHeight, [14, 22]);
    }
  });

function findLayoutFlaws() {
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const shown = (selector, within = document) =>
    [...within.querySelectorAll(selector)].filter(isShown);
  const boxOf = (thing) => thing.getBoundingClientRect();
  const screen = shown('[role=main], [role=dialog]').at(-1);
  const scrollers = (axis) =>
    shown('div', screen).filter((one) => getComputedStyle(one)[`overflow${axis}`] === 'auto');
  const sideways = scrollers('X');
  const flaws = [];

  const texts = document.createTreeWalker(screen, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { currentNode: text } = texts;
    if (!isShown(text.parentElement) || sideways.some((one) => one.contains(text))) continue;
    const frame = boxOf(
      text.parentElement.closest('button, svg, [role=radio], [role=checkbox]') ?? screen,
    );
    for (const { 0: word, index } of text.data.matchAll(/[\p{L}\p{N}]+/gu)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const { left, right } = boxOf(range);
      if (range.getClientRects().length > 1 && !text.data.includes('@'))
        flaws.push(`"${word}" is broken`);
      if (left < frame.left - 1 || right > frame.right + 1) flaws.push(`"${word}" is cut off`);
    }
  }

  for (const control of shown('button, [role=radio], [role=checkbox], [role=switch]', screen)) {
    if (control.offsetHeight < 44) flaws.push(`"${control.innerText}" is too small to tap`);
  }

  const [tabBar] = screen.role === 'main' ? shown('[role=tablist]') : [];
  const scroller = scrollers('Y').at(-1);
  if (tabBar && scroller) {
    const hiddenBelow = scroller.scrollHeight - scroller.scrollTop - scroller.clientHeight;
    const covered = shown('[dir]', scroller).find(
      (text) => boxOf(text).bottom - hiddenBelow > boxOf(tabBar).top,
    );
    if (covered) flaws.push(`"${covered.innerText}" stays behind the tab bar`);
  }

  const leak = /undefined|NaN|\bnull\b|\{\{|\b[a-z]+\.[a-z]+[A-Z]\w*|[\da-f]{8}-[\da-f]{4}-/;
  if (leak.test(screen.innerText)) flaws.push(`It shows "${leak.exec(screen.innerText)}"`);
  if (screen.role === 'main' && !/(Source|Fonte): \S/.test(screen.innerText))
    flaws.push('No source');
  return [...new Set(flaws)];
}

export async function flawsOf(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  return [
    ...(await page.evaluate(findLayoutFlaws)),
    ...serious.map(({ id, nodes: [node] }) => `${id}: ${node.failureSummary} ${node.html}`),
  ];
}
