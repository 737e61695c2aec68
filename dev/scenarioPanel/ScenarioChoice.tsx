import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { FilterChips } from '@/components/ui/FilterChips';

import type { Scenario } from '../scenario/scenario';
import type { ScenarioStore } from '../scenario/scenarioStore';

interface ScenarioChoiceProps<Field extends keyof Scenario> {
  store: ScenarioStore;
  field: Field;
  title: string;
  valuesByLabel: Readonly<Record<string, Scenario[Field]>>;
}

export function ScenarioChoice<Field extends keyof Scenario>({
  store,
  field,
  title,
  valuesByLabel,
}: ScenarioChoiceProps<Field>): ReactElement {
  const currentValue = useStore(store, (scenario) => scenario[field]);
  const labels = Object.keys(valuesByLabel);
  return (
    <View>
      <AppText variant="caption">{title}</AppText>
      <FilterChips
        layout="wrap"
        accessibilityLabel={title}
        options={labels.map((label) => ({ value: label, label }))}
        selectedValue={labels.find((label) => valuesByLabel[label] === currentValue) ?? null}
        onSelect={(label) => store.setState({ [field]: valuesByLabel[label] })}
      />
    </View>
  );
}
