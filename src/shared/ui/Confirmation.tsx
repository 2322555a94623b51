import { createContext, useCallback, useContext, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCRIM_COLOR, SIZES, SPACING } from '../config';
import { Button, ButtonRow } from './Button';
import { EdgedScrollView } from './EdgedScrollView';
import { useTheme } from './theme';
import { Typography } from './Typography';
import { useBackButton } from './useBackButton';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** `null` removes the button, for a message that needs no decision. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;
type PendingConfirmation = ConfirmationOptions & { onAnswer(isConfirmed: boolean): void };

const ConfirmationContext = createContext<RequestConfirmation>(() =>
  Promise.reject(new Error('useConfirmation requires a ConfirmationProvider')),
);

/** Returns a function that shows a dialog and resolves to whether the user confirmed it. */
export function useConfirmation(): RequestConfirmation {
  return useContext(ConfirmationContext);
}

function ConfirmationDialog({ confirmation }: { confirmation: PendingConfirmation }) {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onAnswer } = confirmation;
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  useBackButton(true, () => onAnswer(false));

  const dialogColors = {
    backgroundColor: theme.background,
    borderColor: theme.foreground,
    boxShadow: `${SIZES.shadowOffset}px ${SIZES.shadowOffset}px 0 ${theme.foreground}`,
  };
  return (
    <View
      aria-modal
      onAccessibilityEscape={() => onAnswer(false)}
      style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View role="alertdialog" aria-label={title} style={[styles.dialog, dialogColors]}>
        <EdgedScrollView
          ref={scrollViewRef}
          persistentScrollbar
          onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
          style={styles.text}
          contentContainerStyle={styles.textContent}
        >
          <Typography role="heading" variant="bodyBold" isCentered>
            {title}
          </Typography>
          {message ? (
            <Typography variant="small" tone="secondary" isCentered selectable>
              {message}
            </Typography>
          ) : null}
        </EdgedScrollView>
        <ButtonRow>
          {cancelLabel !== null && (
            <Button
              variant="outline"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onAnswer(false)}
            />
          )}
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </ButtonRow>
      </View>
    </View>
  );
}

/** Draws dialogs as views, not as a native modal, so that an incoming alarm can cover them. */
export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<PendingConfirmation[]>([]);
  const requestConfirmation = useCallback<RequestConfirmation>(
    options =>
      new Promise(resolve => {
        const confirmation: PendingConfirmation = {
          ...options,
          onAnswer: isConfirmed => {
            setQueue(current => current.filter(queued => queued !== confirmation));
            resolve(isConfirmed);
          },
        };
        Keyboard.dismiss();
        setQueue(current => [...current, confirmation]);
      }),
    [],
  );

  return (
    <ConfirmationContext value={requestConfirmation}>
      <View aria-hidden={queue.length > 0} style={styles.content}>
        {children}
      </View>
      {queue[0] && <ConfirmationDialog confirmation={queue[0]} />}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    backgroundColor: SCRIM_COLOR,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    gap: SPACING.gutter,
    marginVertical: SPACING.gutter,
    padding: SPACING.gutter,
    borderWidth: SIZES.borderWidth,
    borderRadius: SIZES.radius,
  },
  text: { flexGrow: 0 },
  textContent: { gap: SPACING.sm },
});
