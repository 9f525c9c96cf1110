import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/layout';
import { calculateSavingPct, type StorePlan } from '@/domain/account/billing';
import { playSelectionHaptic } from '@/lib/haptics';
import { PlanCard } from './PlanCard';

export type PlanPickerProps = {
  plans: readonly StorePlan[];
  selectedPlanId: string | undefined;
  isDisabled: boolean;
  onSelect: (planId: string) => void;
};

export function PlanPicker({
  plans,
  selectedPlanId,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactElement {
  function selectPlan(planId: string): void {
    playSelectionHaptic();
    onSelect(planId);
  }

  return (
    <View role="radiogroup" aria-label="Plans" style={styles.list}>
      {plans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          savingPct={calculateSavingPct(plan, plans)}
          isSelected={plan.id === selectedPlanId}
          isDisabled={isDisabled}
          onPress={() => selectPlan(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
