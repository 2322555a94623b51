import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useId, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectCurrentRouteName, type RecordReference } from '../../shared/navigation';
import { createDetailState, deleteDetailState } from './DetailStateProvider';

/**
 * The selected record of a list. When a rotation crosses the tablet width, its detail moves between
 * the side pane and a screen of its own.
 */
export function useListSelection(detailRouteName: 'AlarmDetail' | 'TaskDetail', isTablet: boolean) {
  const navigation = useNavigation();
  const currentRouteName = useSelector(selectCurrentRouteName);
  const listId = useId();
  const [selection, setSelection] = useState<RecordReference>();
  const selectedIdRef = useRef<string>(undefined);
  const hasPushedDetailRef = useRef(false);
  useEffect(() => () => deleteDetailState(listId), [listId]);
  // A detail that the user has closed must not return on the next rotation.
  useFocusEffect(
    useCallback(() => {
      if (hasPushedDetailRef.current) setSelection(undefined);
      hasPushedDetailRef.current = false;
    }, []),
  );

  const pushDetail = useCallback(
    (record: RecordReference) => {
      hasPushedDetailRef.current = true;
      navigation.navigate(detailRouteName, { ...record, listId });
    },
    [navigation, detailRouteName, listId],
  );

  const moveDetail = useEffectEvent(() => {
    if (!isTablet && selection && navigation.isFocused()) pushDetail(selection);
    if (isTablet && hasPushedDetailRef.current && currentRouteName === detailRouteName) {
      hasPushedDetailRef.current = false;
      navigation.dispatch(StackActions.pop());
    }
  });
  useEffect(() => moveDetail(), [isTablet]);

  const selectRecord = useCallback(
    (record: RecordReference) => {
      if (record.id !== selectedIdRef.current) createDetailState(listId);
      selectedIdRef.current = record.id;
      setSelection(record);
      if (!isTablet) pushDetail(record);
    },
    [isTablet, listId, pushDetail],
  );
  return { listId, selection, selectRecord };
}
