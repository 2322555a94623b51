import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../config';
import { useSheetRegistration } from './SheetLayer';
import { useTheme } from './theme';
import { Title } from './Title';
import { LimitedFontScale, Typography } from './Typography';
import { useBackButton } from './useBackButton';

export const IsInSheetContext = createContext(false);

interface SheetProps {
  title: string;
  description?: string;
  onClose(): void;
  /** Full-width content: `ListRow`s, or anything else inside a `Gutter`. */
  children: ReactNode;
}

const SHEET_SPRING = { duration: 250, dampingRatio: 1 };

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const theme = useTheme();
  const colors = { backgroundColor: theme.background, borderColor: theme.foreground };
  return <View style={[style, styles.background, colors]} />;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, description, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    const modal = modalRef.current;
    modal?.present();
    return () => {
      isMountedRef.current = false;
      // Unmounting alone leaves a sheet on the screen if its first animation has not started.
      modal?.dismiss();
    };
  }, []);
  useSheetRegistration();
  useBackButton(true, onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={title}
      accessibilityRole="none"
      stackBehavior="push"
      topInset={insets.top + SPACING.sm}
      style={{ marginHorizontal: Math.max(0, (width - SIZES.pageWidth) / 2) }}
      // The library pads a sheet below the screen's edge in proportion to this factor.
      overDragResistanceFactor={0}
      animationConfigs={SHEET_SPRING}
      keyboardBlurBehavior="restore"
      handleComponent={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      // The library also reports the dismissal that follows unmounting, when another sheet may be open.
      onDismiss={() => isMountedRef.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          onAccessibilityEscape={onClose}
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.gutter }]}
        >
          <View style={styles.header}>
            <Title text={title} size={16} isCentered />
            {description ? (
              <LimitedFontScale>
                <Typography variant="small" tone="secondary" isCentered>
                  {description}
                </Typography>
              </LimitedFontScale>
            ) : null}
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderWidth: SIZES.borderWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: 2 * SIZES.radius,
    borderTopRightRadius: 2 * SIZES.radius,
  },
  content: { paddingHorizontal: SIZES.borderWidth },
  header: { gap: SPACING.sm, padding: SPACING.gutter, paddingBottom: SPACING.lg },
});
