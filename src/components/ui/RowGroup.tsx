import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Surface } from '@/components/ui/Surface';
import { spacing, topDivider } from '@/constants/theme';

interface SectionTitleProps {
  title: string;
  /** Adds the margins that a list without gaps does not supply. */
  isInList?: boolean;
}

export function SectionTitle({ title, isInList = false }: SectionTitleProps): ReactElement {
  return (
    <AppText variant="caption" role="heading" style={[styles.title, isInList && styles.listTitle]}>
      {title}
    </AppText>
  );
}

interface RowGroupProps {
  title?: string;
  footnote?: string;
  /** One row per child. A fragment counts as one row. */
  children: ReactNode;
}

export function RowGroup({ title, footnote, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? <SectionTitle title={title} /> : null}
      <Surface>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && topDivider}>
            {row}
          </View>
        ))}
      </Surface>
      {footnote ? (
        <AppText variant="secondary" style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a group inside a virtualised list. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  return (
    <Surface style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.small },
  title: { marginTop: spacing.tiny, marginHorizontal: spacing.tiny, fontWeight: '600' },
  listTitle: { marginTop: spacing.screen, marginBottom: spacing.small },
  footnote: { marginHorizontal: spacing.tiny },
  joinedAbove: { ...topDivider, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
