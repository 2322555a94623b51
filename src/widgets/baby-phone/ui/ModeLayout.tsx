import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../shared/config';
import { EdgedScrollView, PageFooter } from '../../../shared/ui';

export function ModeLayout({ footer, children }: { footer: ReactNode; children: ReactNode }) {
  return (
    <>
      <EdgedScrollView contentContainerStyle={styles.content}>{children}</EdgedScrollView>
      <PageFooter>{footer}</PageFooter>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg, paddingVertical: SPACING.sm } });
