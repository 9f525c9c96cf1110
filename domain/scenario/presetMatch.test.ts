import { findMatchingPreset, hasTypedText } from './presetMatch';
import { presetKeySchema, PRESETS } from './scenario';

const { prompt } = PRESETS.rateSpike;

it.each(presetKeySchema.options)('recognises the text of %s', (presetKey) => {
  expect(findMatchingPreset(PRESETS[presetKey].prompt)).toBe(presetKey);
});

it.each([
  ['a changed figure', prompt.replace('1.5', '3'), 'rateSpike'],
  ['an appended sentence', `${prompt} House prices fall.`, 'rateSpike'],
  ['a changed word', prompt.replace('raise', 'lower'), null],
  ['no text', '', null],
])('matches a preset with %s', (_edit, editedPrompt, expectedKey) => {
  expect(findMatchingPreset(editedPrompt)).toBe(expectedKey);
});

it.each([
  [' ', false],
  [prompt, false],
  [prompt.replace('1.5', '3'), true],
])('tells whether "%s" is typed text', (text, expected) => {
  expect(hasTypedText(text)).toBe(expected);
});
