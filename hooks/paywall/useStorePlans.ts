import { useCallback } from 'react';
import { sortPlans, type StorePlan } from '@/domain/account/billing';
import { AppError } from '@/domain/errors';
import { useAsyncValue, type AsyncValue } from '../useAsyncValue';
import { useServices } from '../useServices';

/** Loads the store's plans, best value first. A store that offers none counts as unavailable. */
export function useStorePlans(): AsyncValue<StorePlan[]> {
  const { billing } = useServices();
  const loadPlans = useCallback(async (): Promise<StorePlan[]> => {
    const plans = await billing.getPlans();
    if (plans.length === 0) throw new AppError('store_unavailable', 'getPlans returned no plan');
    return sortPlans(plans);
  }, [billing]);
  return useAsyncValue(loadPlans);
}
