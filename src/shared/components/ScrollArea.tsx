import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Fills its parent without margins, and scrolls if `children`, such as an EmptyState, overflow. */
export function ScrollArea({ children }: PropsWithChildren): ReactNode {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
