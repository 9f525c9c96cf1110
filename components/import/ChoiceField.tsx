import { useState, type ReactElement } from 'react';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { SelectField, type SelectFieldProps } from '@/components/ui/SelectField';

export type ChoiceFieldProps<Value> = Omit<SelectFieldProps, 'value' | 'onPress'> & {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A select field whose options open in a sheet. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={options.find((option) => option.value === value)?.label ?? null}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={fieldProps.label}
        onClose={() => setIsSheetVisible(false)}
        actions={options.map((option) => ({
          label: option.label,
          description: option.description,
          isSelected: option.value === value,
          onPress: () => onChange(option.value),
        }))}
      />
    </>
  );
}
