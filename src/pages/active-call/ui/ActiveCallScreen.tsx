import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  digitsSent,
  endedCallDismissed,
  selectCurrentCall,
  type Call,
} from '../../../entities/call';
import { SIZES, SPACING } from '../../../shared/config';
import { useAppDispatch } from '../../../shared/store';
import { LimitedFontScale, Page, StatusLine, Typography } from '../../../shared/ui';
import { DialKeys } from '../../../widgets/dial-keys';
import { CallActions } from './CallActions';
import { CallControls } from './CallControls';
import { CallSummary } from './CallSummary';

const QUALITY_TONES = { good: 'success', fair: 'warning', poor: 'danger' } as const;
const VISIBLE_DIGIT_COUNT = 16;

function CallPage({ call }: { call: Call }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isKeypadRequested, setIsKeypadRequested] = useState(false);
  const hasControls = call.phase !== 'incoming' && call.phase !== 'ended';
  const isKeypadOpen = isKeypadRequested && hasControls;

  const quality = call.phase === 'connected' && call.quality && (
    <View style={styles.quality}>
      <StatusLine label={t(`calls.quality.${call.quality}`)} tone={QUALITY_TONES[call.quality]} />
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      {hasControls && (
        <CallControls
          call={call}
          isKeypadOpen={isKeypadOpen}
          onToggleKeypad={() => setIsKeypadRequested(!isKeypadOpen)}
        />
      )}
      <CallActions call={call} />
    </View>
  );

  return (
    <Page isScrollable headerActions={quality} footer={footer}>
      <View style={[styles.content, isKeypadOpen && styles.contentWithKeypad]}>
        <LimitedFontScale>
          <CallSummary call={call} isCompact={isKeypadOpen} />
        </LimitedFontScale>
        {isKeypadOpen && (
          <>
            <Typography variant="headline" isCentered numberOfLines={1}>
              {call.sentDigits.slice(-VISIBLE_DIGIT_COUNT) || ' '}
            </Typography>
            <DialKeys
              isDisabled={call.phase !== 'connected'}
              onDigit={digit => dispatch(digitsSent(digit))}
            />
          </>
        )}
      </View>
    </Page>
  );
}

/** Going back shrinks the call to its bar. The screen closes when there is no call to show. */
export function ActiveCallScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const call = useSelector(selectCurrentCall);
  const hasCall = call !== undefined && !call.isConference;

  useEffect(() => {
    // isFocused is stale in the render that follows Back, and a second goBack would close two screens.
    if (isFocused && !hasCall && navigation.isFocused()) navigation.goBack();
  }, [isFocused, hasCall, navigation]);
  useEffect(() => {
    Keyboard.dismiss();
    return navigation.addListener('beforeRemove', () => void dispatch(endedCallDismissed()));
  }, [dispatch, navigation]);

  return hasCall ? <CallPage key={call.id} call={call} /> : null;
}

const styles = StyleSheet.create({
  quality: { paddingRight: SPACING.md, flexShrink: 1 },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.gutter },
  contentWithKeypad: { justifyContent: 'flex-end', gap: SPACING.xs },
  footer: { width: '100%', maxWidth: SIZES.contentWidth, alignSelf: 'center', gap: SPACING.lg },
});
