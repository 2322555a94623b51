import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServerClockValue } from '../../../entities/system';
import { SIZES, SPACING } from '../../../shared/config';
import { formatTimer } from '../../../shared/lib';
import { useRemoteData, useServices } from '../../../shared/store';
import { Button, ErrorText, Typography, useTheme } from '../../../shared/ui';

/** Requests a code when it is mounted. */
export function PairingCode({ systemId }: { systemId: string }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { api } = useServices();
  const [requestCount, setRequestCount] = useState(0);
  const { data, error } = useRemoteData(
    () => api.request(systemId, 'post', '/baby-phone/pairing-codes'),
    String(requestCount),
  );
  const remainingMs = useServerClockValue(
    systemId,
    nowMs => data && Date.parse(data.expiresAt) - nowMs,
  );
  const isExpired = remainingMs !== undefined && remainingMs <= 0;

  return (
    <View style={[styles.frame, { borderColor: theme.foreground }]}>
      {error || isExpired ? (
        <>
          {error ? <ErrorText message={t('babyPhone.failure.unreachable')} /> : null}
          <Button
            variant="outline"
            label={t('babyPhone.listener.newCode')}
            onPress={() => setRequestCount(requestCount + 1)}
          />
        </>
      ) : (
        <>
          <Typography variant="small" isCentered>
            {t('babyPhone.listener.code')}
          </Typography>
          <Typography variant="numeral" isCentered aria-label={data && [...data.code].join(' ')}>
            {data ? `${data.code.slice(0, 3)} ${data.code.slice(3)}` : '··· ···'}
          </Typography>
          <Typography variant="meta" tone="secondary" isCentered>
            {remainingMs === undefined
              ? t('common.loading')
              : t('babyPhone.listener.codeExpiry', { time: formatTimer(remainingMs) })}
          </Typography>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: SPACING.xs,
    marginHorizontal: SPACING.gutter,
    padding: SPACING.md,
    borderWidth: SIZES.borderWidth,
    borderRadius: SIZES.radius,
  },
});
