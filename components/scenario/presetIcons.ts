import type { IconName } from '@/components/ui/Icon';
import type { PresetKey } from '@/domain/scenario/scenario';

const PRESET_ICONS: Readonly<Record<PresetKey, IconName>> = {
  rateCut: 'trending-down',
  rateSpike: 'trending-up',
  inflationSurge: 'thermometer',
  geopoliticalEscalation: 'globe',
  cryptoCrash: 'hexagon',
  recession: 'cloud-rain',
};

/** A null `presetKey` is a scenario in the user's own words. */
export function getScenarioIcon(presetKey: PresetKey | null): IconName {
  return presetKey ? PRESET_ICONS[presetKey] : 'zap';
}
