import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { findMatchingPreset, hasTypedText } from '@/domain/scenario/presetMatch';
import {
  MAX_PROMPT_LENGTH,
  PRESETS,
  promptSchema,
  type PresetKey,
} from '@/domain/scenario/scenario';
import { showToast } from '@/lib/toast';
import { usePortfolios } from '../usePortfolios';

type ComposerParams = { portfolioId?: string; prompt?: string };

export interface ScenarioForm {
  portfolios: Portfolio[];
  /** Undefined when the user has none. */
  portfolio: Portfolio | undefined;
  /** True when `portfolio` substitutes for a requested one that no longer exists. */
  isPortfolioSubstituted: boolean;
  prompt: string;
  presetKey: PresetKey | null;
  promptError: string | null;
  hasChanges: boolean;
  selectPortfolio(portfolioId: string): void;
  selectPreset(presetKey: PresetKey): void;
  setPrompt(prompt: string): void;
  /** Returns the trimmed prompt, or null after revealing `promptError`. */
  validatePrompt(): string | null;
}

/** Holds the composer's fields, which start from the route's parameters. */
export function useScenarioForm(): ScenarioForm {
  const params = useLocalSearchParams<ComposerParams>();
  const portfolios = usePortfolios();
  const initialPrompt = params.prompt ?? '';
  const [portfolioId, selectPortfolio] = useState(params.portfolioId);
  const [prompt, setPrompt] = useState(initialPrompt);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const requestedPortfolio = portfolios.find(({ id }) => id === portfolioId);
  const defaultPortfolio = portfolios.find(({ holdings }) => holdings.length > 0) ?? portfolios[0];
  const parsedPrompt = promptSchema.safeParse(prompt);
  const isErrorVisible = hasSubmitted || prompt.length > MAX_PROMPT_LENGTH;

  function selectPreset(presetKey: PresetKey): void {
    setPrompt(PRESETS[presetKey].prompt);
    if (!hasTypedText(prompt)) return;
    showToast({
      tone: 'info',
      message: 'The preset replaced your text',
      action: { label: 'Undo', onPress: () => setPrompt(prompt) },
    });
  }

  function validatePrompt(): string | null {
    setHasSubmitted(true);
    return parsedPrompt.data ?? null;
  }

  return {
    portfolios,
    portfolio: requestedPortfolio ?? defaultPortfolio,
    isPortfolioSubstituted: portfolioId !== undefined && !requestedPortfolio,
    prompt,
    presetKey: findMatchingPreset(prompt),
    promptError: isErrorVisible ? (parsedPrompt.error?.issues[0]?.message ?? null) : null,
    hasChanges: prompt !== initialPrompt && hasTypedText(prompt),
    selectPortfolio,
    selectPreset,
    setPrompt,
    validatePrompt,
  };
}
