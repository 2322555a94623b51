import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../../shared/config';
import { PageFooter } from '../../../shared/ui';

export function ModeLayout({ footer, children }: { footer: ReactNode; children: ReactNode }) {
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <PageFooter>{footer}</PageFooter>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg, paddingVertical: SPACING.sm } });
