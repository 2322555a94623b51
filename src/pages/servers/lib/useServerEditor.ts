import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listServers, type AlarmSystem } from '../../../entities/system';
import {
  deleteServer,
  listUnconfirmedUrls,
  restoreServer,
  saveServer,
  serverFormSchema,
  testServer,
  type AddressChecks,
  type ServerFormValues,
} from '../../../features/edit-server';
import type { ServerRole } from '../../../shared/api';
import { useAppDispatch, useDevice } from '../../../shared/store';
import { useConfirmation } from '../../../shared/ui';
import { useConfirmedSignOut } from '../../../widgets/sign-out';

export function useServerEditor(system: AlarmSystem, role: ServerRole) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { crashReporter, haptics } = useDevice();
  const requestConfirmation = useConfirmation();
  const confirmSignOut = useConfirmedSignOut();
  const [checks, setChecks] = useState<AddressChecks>({});
  const [phase, setPhase] = useState<'editing' | 'testing' | 'saving' | 'finished'>('editing');

  const servers = listServers(system);
  const server = servers.find(entry => entry.role === role);
  const siteServer = system.profile.servers.find(entry => entry.role === role);
  const { name = t(`connection.role.${role}`), url = '', externalUrl = '' } = server ?? {};
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(serverFormSchema),
    defaultValues: { name, url, externalUrl },
  });

  usePreventRemove(formState.isDirty && phase !== 'finished', ({ data }) => {
    requestConfirmation({
      title: t('connection.editor.discardTitle'),
      confirmLabel: t('connection.editor.discardConfirm'),
      isDestructive: true,
    }).then(
      isConfirmed => isConfirmed && navigation.dispatch(data.action),
      crashReporter.reportError,
    );
  });
  useEffect(() => {
    if (phase === 'finished') navigation.goBack();
  }, [phase, navigation]);

  async function testAddresses(values: ServerFormValues): Promise<void> {
    setChecks({});
    setPhase('testing');
    setChecks(await dispatch(testServer(system, { ...values, role })));
    setPhase('editing');
  }

  async function confirmAndSave(values: ServerFormValues): Promise<void> {
    const unconfirmedUrls = listUnconfirmedUrls(system, { ...values, role });
    if (unconfirmedUrls.length > 0) {
      const isConfirmed = await requestConfirmation({
        title: t('connection.editor.cleartextTitle'),
        message: t('connection.editor.cleartextMessage', { addresses: unconfirmedUrls.join(', ') }),
        confirmLabel: t('connection.editor.cleartextConfirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    setPhase('saving');
    const result = await dispatch(saveServer(system, { ...values, role }));
    haptics.play(result.isSaved ? 'success' : 'error');
    setChecks(result.checks);
    setPhase(result.isSaved ? 'finished' : 'editing');
  }

  async function confirmAndDelete(): Promise<void> {
    if (servers.length === 1) return confirmSignOut(system);
    const isConfirmed = await requestConfirmation({
      title: t('connection.editor.deleteTitle', { name }),
      message: t('connection.editor.deleteMessage'),
      confirmLabel: t('connection.editor.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dispatch(deleteServer(system, role));
    setPhase('finished');
  }

  return {
    control,
    checks,
    phase,
    canDelete: server !== undefined,
    canRestore: siteServer !== undefined && system.serverEdits[role] !== undefined,
    onEdit: () => setChecks({}),
    onTest: () => handleSubmit(testAddresses)().catch(crashReporter.reportError),
    onSave: () => handleSubmit(confirmAndSave)().catch(crashReporter.reportError),
    onDelete: () => confirmAndDelete().catch(crashReporter.reportError),
    onRestore: () => {
      dispatch(restoreServer(system, role));
      setPhase('finished');
    },
  };
}
