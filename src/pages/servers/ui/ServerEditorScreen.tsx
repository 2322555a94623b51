import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectSystem, type SystemsState } from '../../../entities/system';
import type { StackRoutes } from '../../../shared/navigation';
import { ServerForm } from './ServerForm';

export function ServerEditorScreen() {
  const navigation = useNavigation();
  const { systemId, role } = useRoute<RouteProp<StackRoutes, 'ServerEditor'>>().params;
  const system = useSelector((state: SystemsState) => selectSystem(state, systemId));
  const isSignedOut = system === undefined;

  useEffect(() => {
    if (isSignedOut && navigation.canGoBack()) navigation.goBack();
  }, [isSignedOut, navigation]);

  return system ? <ServerForm system={system} role={role} /> : null;
}
