import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectCurrentRouteName, type RecordReference } from '../../shared/navigation';

/**
 * The selected record of a list. When a rotation crosses the tablet width, its detail moves between
 * the side pane and a screen of its own.
 */
export function useListSelection(detailRouteName: 'AlarmDetail' | 'TaskDetail', isTablet: boolean) {
  const navigation = useNavigation();
  const currentRouteName = useSelector(selectCurrentRouteName);
  const [selection, setSelection] = useState<RecordReference>();
  const hasPushedDetailRef = useRef(false);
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
      navigation.navigate(detailRouteName, record);
    },
    [navigation, detailRouteName],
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
      setSelection(record);
      if (!isTablet) pushDetail(record);
    },
    [isTablet, pushDetail],
  );
  return { selection, selectRecord };
}
