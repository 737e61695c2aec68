import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ParameterPickerScreen } from '@/components/liveData/ParameterPickerScreen';

export default function ParameterPickerRoute(): ReactElement {
  const { group } = useLocalSearchParams<{ group?: string }>();
  return <ParameterPickerScreen initialGroup={group} />;
}
