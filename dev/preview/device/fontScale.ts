import { Dimensions, type TextProps } from 'react-native';
import { FONT_SCALE_EVENT } from './controls';

/** react-native-web gives `dir="auto"` to each Text and TextInput, and renders a nested Text as a span. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';
/** preview.css applies `--font-scale` to an element with this attribute. */
const SCALED_ATTRIBUTE = 'data-scaled-text';
const MIN_FITTED_SCALE = 0.5;
const FITTING_STEP = 0.05;

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** Returns the nearest ancestor's value of a prop that react-native-web does not pass to the DOM. */
function getTextProp<Name extends keyof TextProps>(element: Element, name: Name): TextProps[Name] {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber: Fiber | null | undefined = fiberEntry?.[1];
  while (fiber && fiber.memoizedProps?.[name] === undefined) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps?.[name];
}

function getElementScale(element: Element, fontScale: number): number {
  return getTextProp(element, 'allowFontScaling') === false
    ? 1
    : Math.min(fontScale, getTextProp(element, 'maxFontSizeMultiplier') || Infinity);
}

function isOverflowing(element: Element): boolean {
  return element.scrollWidth > element.clientWidth;
}

function scaleTexts(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach(element => element.removeAttribute(SCALED_ATTRIBUTE));
  const texts = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: getElementScale(element, fontScale) };
  });

  for (const { element, fontSize, lineHeight, scale } of texts) {
    element.style.setProperty('--font-size', fontSize);
    element.style.setProperty('--line-height', lineHeight);
    element.style.setProperty('--font-scale', String(scale));
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
  for (const { element, scale } of texts) {
    if (getTextProp(element, 'adjustsFontSizeToFit')) {
      for (let next = scale; next > MIN_FITTED_SCALE && isOverflowing(element);) {
        next -= FITTING_STEP;
        element.style.setProperty('--font-scale', String(next));
      }
    }
  }
}

/**
 * Emulates a phone's text size setting, which react-native-web lacks, from the first
 * FONT_SCALE_EVENT on. Call it before the app renders, so that its Dimensions listener runs first.
 */
export function emulateFontScale(): void {
  let fontScale = 1;
  const observer = new MutationObserver(applyFontScale);

  function applyFontScale() {
    // scaleTexts writes styles, which must not notify the observer.
    observer.disconnect();
    scaleTexts(fontScale);
    observer.observe(document.body, {
      childList: true,
      subtree: true,
      attributeFilter: ['style', 'class'],
    });
  }

  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  window.addEventListener(FONT_SCALE_EVENT, event => {
    fontScale = (event as CustomEvent<number>).detail;
    window.visualViewport?.dispatchEvent(new Event('resize'));
    applyFontScale();
  });
}
