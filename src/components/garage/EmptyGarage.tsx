import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function EmptyGarage(): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <EmptyState
      illustration={<Hero bodyStyle="hatchback" artworkWidth="78%" style={styles.hero} />}
      title={formatMessage('garage.empty.title')}
      message={formatMessage('garage.empty.message')}
      action={{
        label: formatMessage('garage.addVehicle'),
        icon: 'add',
        onPress: () => router.navigate('/vehicle-form'),
      }}
      secondaryAction={{
        label: formatMessage('garage.empty.connect'),
        onPress: () => router.navigate('/connect'),
      }}
    />
  );
}

const styles = StyleSheet.create({ hero: { flexGrow: 1, maxHeight: 260 } });
