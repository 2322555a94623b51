import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../config';
import { IconButton } from './IconButton';
import { useIsKeyboardVisible, useIsShortWindow } from './layout';

interface CollapsibleActionsProps {
  /** The one of `children` that stays visible in a short window. Without it, nothing collapses. */
  mainButton?: ReactNode;
  children: ReactNode;
}

/** The buttons under a comment field. They make way for the content, and for the keyboard. */
export function CollapsibleActions({ mainButton, children }: CollapsibleActionsProps) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isKeyboardVisible) return null;
  if (!isShortWindow || !mainButton) return children;

  return (
    <View style={styles.row}>
      <View style={styles.buttons}>{isExpanded ? children : mainButton}</View>
      <View style={styles.toggle}>
        <IconButton
          icon={isExpanded ? 'chevronDown' : 'more'}
          label={t('common.moreActions')}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  buttons: { flex: 1, gap: SPACING.sm },
  toggle: { marginBottom: SPACING.sm, marginRight: -SPACING.sm },
});
