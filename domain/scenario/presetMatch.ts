import { presetKeySchema, PRESETS, type PresetKey } from './scenario';

function extractWords(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

/**
 * Returns the preset that `prompt` still describes. Changing its figures or appending to it keeps
 * the preset. Changing a word does not, because one word can reverse the event.
 */
export function findMatchingPreset(prompt: string): PresetKey | null {
  const words = extractWords(prompt);
  const matchingKey = presetKeySchema.options.find((presetKey) =>
    words.startsWith(extractWords(PRESETS[presetKey].prompt)),
  );
  return matchingKey ?? null;
}

/** Tells whether `prompt` holds text that no preset can restore. */
export function hasTypedText(prompt: string): boolean {
  const text = prompt.trim();
  return text !== '' && Object.values(PRESETS).every((preset) => preset.prompt !== text);
}
