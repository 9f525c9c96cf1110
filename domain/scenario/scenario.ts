import { z } from 'zod';

const MIN_PROMPT_LENGTH = 10;
export const MAX_PROMPT_LENGTH = 500;

/** The scenario text. Messages are shown to users. */
export const promptSchema = z
  .string()
  .trim()
  .min(MIN_PROMPT_LENGTH, `Describe the event in at least ${MIN_PROMPT_LENGTH} characters.`)
  .max(MAX_PROMPT_LENGTH, `Use at most ${MAX_PROMPT_LENGTH} characters.`);

export const presetKeySchema = z.enum([
  'rateCut',
  'rateSpike',
  'inflationSurge',
  'geopoliticalEscalation',
  'cryptoCrash',
  'recession',
]);

export type PresetKey = z.infer<typeof presetKeySchema>;

export const PRESETS: Readonly<Record<PresetKey, { label: string; prompt: string }>> = {
  rateCut: {
    label: 'Rate cut',
    prompt:
      'Central banks cut rates by 1 percentage point over three months, as inflation eases and growth holds up.',
  },
  rateSpike: {
    label: 'Rate spike',
    prompt:
      'Central banks raise rates by 1.5 percentage points over three months, and long-term bond yields jump.',
  },
  inflationSurge: {
    label: 'Inflation surge',
    prompt: 'Inflation climbs to 7% within six months, driven by energy, food and wages.',
  },
  geopoliticalEscalation: {
    label: 'Geopolitical escalation',
    prompt:
      'A regional conflict escalates, disrupting oil supply and major shipping routes for three months.',
  },
  cryptoCrash: {
    label: 'Crypto crash',
    prompt: 'A major crypto exchange collapses, and bitcoin halves within a month.',
  },
  recession: {
    label: 'Recession',
    prompt:
      'The world economy enters a recession: over six months unemployment rises and company profits fall by a fifth.',
  },
};
