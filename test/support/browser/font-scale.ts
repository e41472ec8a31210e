/** Runs in the page. react-native-web reports a `fontScale` of 1 in each new `window` object. */
function reportFontScale(fontScale) {
  const { Dimensions, visualViewport } = window;
  if (!Dimensions || Dimensions.get('window').fontScale === fontScale) return;
  // Subscribers receive the new object at once, but React renders it after this function returns.
  visualViewport.dispatchEvent(new Event('resize'));
  Dimensions.get('window').fontScale = fontScale;
}

/** Runs in the page. A finished animation overrides the styles without changing what React rendered. */
function scaleTexts(fontScale) {
  const ANIMATION_ID = 'font-scale';

  // These props do not reach the DOM. As on a phone, a nested text inherits them.
  function findProp(element, name) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && fiber.memoizedProps?.[name] === undefined) fiber = fiber.return;
    return fiber?.memoizedProps[name];
  }

  function getScaledStyle(element) {
    const scale = Math.min(fontScale, findProp(element, 'maxFontSizeMultiplier') ?? Infinity);
    const multiplier = findProp(element, 'allowFontScaling') === false ? 1 : scale;
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `calc(${fontSize} * ${multiplier})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${multiplier})`,
    };
  }

  for (const animation of document.getAnimations()) {
    if (animation.id === ANIMATION_ID) animation.cancel();
  }
  if (fontScale === 1) return;
  // The hosted sign-in page has no React root, and its texts are sized relative to the root element.
  const selector = document.getElementById('root') ? '[dir=auto], [dir=auto] span' : 'html';
  const elements = [...document.querySelectorAll(selector)];
  const styles = elements.map(getScaledStyle);
  elements.forEach((element, index) =>
    element.animate(styles[index], { id: ANIMATION_ID, fill: 'forwards' }),
  );
}

/**
 * Emulates a phone's text size setting, which react-native-web ignores. It affects the texts that are
 * mounted now, so call it again after the screen changes or the viewport is resized.
 */
export async function applyFontScale(page, fontScale) {
  await page.evaluate(reportFontScale, fontScale);
  await page.evaluate(scaleTexts, fontScale);
}
