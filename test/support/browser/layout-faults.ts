/** Runs in the page. */
function findSmallControls() {
  const MIN_SIZE = 44;
  const ROLES = ['button', 'checkbox', 'link', 'menuitem', 'radio', 'slider', 'tab'];
  // A switch has the platform's size. Its label is a touch target too.
  const selector = [
    'button',
    'input:not([role=switch])',
    'textarea',
    ...ROLES.map((role) => `[role=${role}]`),
  ].join();
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true], [inert]'))
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < MIN_SIZE)
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `control of ${offsetWidth}x${offsetHeight}: ${ariaLabel ?? textContent}`,
    );
}

/** Runs in the page. */
function findPageOverflow() {
  const { scrollWidth, clientWidth } = document.documentElement;
  return scrollWidth > clientWidth ? [`page width of ${scrollWidth} in a viewport of ${clientWidth}`] : [];
}

/** Runs in the page. */
function findTextFaults() {
  const TOLERANCE = 2;
  // A longer word can be wider than a small phone at a large font scale.
  const SHORT_WORDS = /(?<=^|\s)[\p{L}\p{N}\p{Sc}.,%]{2,12}(?=\s|$)/gu;
  const MIN_TRUNCATED_WIDTH_EM = 3;
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX' },
    { start: 'top', end: 'bottom', overflow: 'overflowY' },
  ];

  /** Returns the boxes of each match of `pattern`: one box per line. */
  function measureMatches(node, pattern) {
    return [...node.data.matchAll(pattern)].map(({ 0: text, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      return [...range.getClientRects()];
    });
  }

  function exceedsAncestor(box, element, { start, end, overflow }) {
    for (let ancestor = element; ancestor !== document.body; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      if (['auto', 'scroll'].includes(style[overflow])) return false;
      if (['contents', 'inline'].includes(style.display)) continue;
      const bounds = ancestor.getBoundingClientRect();
      if (box[start] < bounds[start] - TOLERANCE || box[end] > bounds[end] + TOLERANCE) return true;
      if (['absolute', 'fixed'].includes(style.position) || style.transform !== 'none') return false;
    }
    return false;
  }

  function findFault(node) {
    const element = node.parentElement.closest('[dir=auto]') ?? node.parentElement;
    const { textOverflow, webkitLineClamp, fontSize } = getComputedStyle(element);
    const hasEllipsis = textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
    const boxes = hasEllipsis ? [element.getBoundingClientRect()] : measureMatches(node, /\S+/g).flat();
    const isOutside = boxes.some((box) => AXES.some((axis) => exceedsAncestor(box, element, axis)));
    if (isOutside) return 'text outside its container';

    const minWidth = Math.min(element.scrollWidth, MIN_TRUNCATED_WIDTH_EM * parseFloat(fontSize));
    if (hasEllipsis && element.clientWidth < minWidth) return 'text truncated to a few characters';

    const hasSplitWord = measureMatches(node, SHORT_WORDS).some(
      (lineBoxes) => new Set(lineBoxes.map(({ top }) => top)).size > 1,
    );
    return hasSplitWord ? 'word split across lines' : undefined;
  }

  const faults = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const { data, parentElement } = node;
    if (!data.trim() || !parentElement.checkVisibility() || parentElement.closest('[inert]')) continue;
    const fault = findFault(node);
    if (fault) faults.push(`${fault}: ${data.slice(0, 60)}`);
  }
  return faults;
}

/** Runs in the page. */
function findClippedPlaceholders() {
  const context = document.createElement('canvas').getContext('2d');
  return [...document.querySelectorAll('input:placeholder-shown')]
    .filter((input) => input.checkVisibility() && !input.closest('[inert]'))
    .filter((input) => {
      const { fontSize, fontFamily } = getComputedStyle(input);
      context.font = `${fontSize} ${fontFamily}`;
      return context.measureText(input.placeholder).width > input.clientWidth;
    })
    .map(({ placeholder }) => `clipped placeholder: ${placeholder}`);
}

/** Describes each control under 44 points, horizontal page overflow and each text that does not fit. */
export async function findLayoutFaults(page) {
  const checks = [findSmallControls, findPageOverflow, findTextFaults, findClippedPlaceholders];
  return (await Promise.all(checks.map((check) => page.evaluate(check)))).flat();
}
