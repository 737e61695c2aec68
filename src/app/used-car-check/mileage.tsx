import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DashboardMileageScreen } from '@/components/usedCarReport/DashboardMileageScreen';

export default function DashboardMileageRoute(): ReactElement {
  const { reportId = '' } = useLocalSearchParams<{ reportId?: string }>();
  return <DashboardMileageScreen reportId={reportId} />;
}
