import type { TFunction } from 'i18next';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeProblem, type AlarmSystem } from '../../../entities/system';
import { SERVER_FORM_ERRORS, type AddressCheck } from '../../../features/edit-server';
import type { ServerRole } from '../../../shared/api';
import { SPACING } from '../../../shared/config';
import {
  Button,
  Gutter,
  ListRow,
  Page,
  StatusLine,
  TextField,
  Typography,
} from '../../../shared/ui';
import { useServerEditor } from '../lib/useServerEditor';

const FIELD_NAMES = ['name', 'url', 'externalUrl'] as const;

const ADDRESS_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  inputMode: 'url',
} as const;

function describeFieldError(t: TFunction, message?: string, check?: AddressCheck) {
  const formError = SERVER_FORM_ERRORS.find(name => name === message);
  if (formError) return t(`connection.editor.${formError}`);
  if (check?.problem === 'duplicate') return t('connection.editor.addressDuplicate');
  return check?.problem && describeProblem(t, check.problem).title;
}

export function ServerForm({ system, role }: { system: AlarmSystem; role: ServerRole }) {
  const { t } = useTranslation();
  const editor = useServerEditor(system, role);
  const isBusy = editor.phase !== 'editing';

  return (
    <Page
      title={t(`connection.role.${role}`)}
      isScrollable
      footer={
        <Button
          label={t('connection.editor.save')}
          isBusy={editor.phase === 'saving'}
          isDisabled={editor.phase === 'testing'}
          onPress={editor.onSave}
        />
      }
    >
      <Gutter gap={SPACING.lg}>
        <Typography tone="secondary">{system.profile.name}</Typography>
        {FIELD_NAMES.map(name => {
          const check = name === 'name' ? undefined : editor.checks[name];
          return (
            <Controller
              key={name}
              name={name}
              control={editor.control}
              render={({ field, fieldState }) => (
                <View style={styles.field}>
                  <TextField
                    {...(name !== 'name' && ADDRESS_INPUT_PROPS)}
                    ref={field.ref}
                    label={t(`connection.editor.${name}`)}
                    value={field.value}
                    readOnly={isBusy}
                    error={describeFieldError(t, fieldState.error?.message, check)}
                    onBlur={field.onBlur}
                    onChangeText={text => {
                      field.onChange(text);
                      editor.onEdit();
                    }}
                  />
                  {check && !check.problem && (
                    <StatusLine
                      tone="success"
                      label={t('connection.editor.testPassed', { value: check.roundTripMs })}
                    />
                  )}
                  {name === 'externalUrl' && !check && (
                    <Typography variant="meta" tone="secondary">
                      {t('connection.editor.externalUrlHint')}
                    </Typography>
                  )}
                </View>
              )}
            />
          );
        })}
        <Button
          variant="outline"
          label={t('connection.editor.test')}
          isBusy={editor.phase === 'testing'}
          isDisabled={editor.phase === 'saving'}
          onPress={editor.onTest}
        />
      </Gutter>
      <View style={styles.rows}>
        {editor.canRestore && (
          <ListRow icon="undo" title={t('connection.editor.restore')} onPress={editor.onRestore} />
        )}
        {editor.canDelete && (
          <ListRow
            icon="trash"
            tone="danger"
            title={t('connection.editor.delete')}
            onPress={editor.onDelete}
          />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  rows: { marginTop: SPACING.lg },
});
