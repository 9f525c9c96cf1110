// Runs in the page. react-native-web ignores the text size props, so this applies them as a phone does.

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea, select';

/** Returns the props of the `Text` or `TextInput` that rendered `element`. */
function getTextProps(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  let fiber = element[fiberKey]?.return;
  while (fiber && !fiber.type?.render) fiber = fiber.return;
  return fiber?.memoizedProps ?? {};
}

function getScaledDeclarations(element, fontScale) {
  const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = getTextProps(element);
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scaleLength = (length) => (length === 'normal' ? length : `calc(${length} * ${scale})`);
  return `font-size: ${scaleLength(fontSize)} !important; line-height: ${scaleLength(lineHeight)} !important`;
}

function scaleText(fontScale) {
  document.adoptedStyleSheets = [];
  if (fontScale === 1) return;
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
  const declarations = elements.map((element) => getScaledDeclarations(element, fontScale));
  const distinctDeclarations = [...new Set(declarations)];
  elements.forEach((element, index) => {
    element.dataset.textRule = distinctDeclarations.indexOf(declarations[index]);
  });
  const styleSheet = new CSSStyleSheet();
  distinctDeclarations.forEach((declaration, index) =>
    styleSheet.insertRule(`[data-text-rule="${index}"] { ${declaration} }`),
  );
  document.adoptedStyleSheets = [styleSheet];
}

function setFontScale(fontScale) {
  globalThis.simulatedFontScale = fontScale;
  visualViewport.dispatchEvent(new Event('resize'));
  scaleText(fontScale);
}

module.exports = { setFontScale, scaleText };
