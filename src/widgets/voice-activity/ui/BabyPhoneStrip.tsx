import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  parentConnectionChanged,
  selectBabyListener,
  selectBabyParent,
  selectIsListenedIn,
  type BabyPhoneState,
} from '../../../entities/baby-monitor';
import { selectParentProblem } from '../../../features/baby-phone';
import { BABY_PHONE_ROUTE, routeRequested, selectCurrentSection } from '../../../shared/navigation';
import { useAppDispatch } from '../../../shared/store';
import { StatusStrip } from '../../../shared/ui';

function selectTitleKey(state: BabyPhoneState) {
  if (selectIsListenedIn(state)) return 'babyPhone.listener.activeListenedIn';
  if (selectBabyListener(state)) return 'babyPhone.listener.active';
  return selectBabyParent(state) && 'babyPhone.parent.active';
}

const selectIsLossSounding = (state: BabyPhoneState) =>
  selectBabyParent(state)?.connection === 'lost';

export function BabyPhoneStrip() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const titleKey = useSelector(selectTitleKey);
  const problem = useSelector(selectParentProblem);
  const isLossSounding = useSelector(selectIsLossSounding);
  const isOnScreen = useSelector(selectCurrentSection) === 'babyPhone';
  const openBabyPhone = () => dispatch(routeRequested(BABY_PHONE_ROUTE));

  if (isLossSounding) {
    return (
      <StatusStrip
        isAlert
        icon="alarmBell"
        title={t('babyPhone.parent.connectionLost')}
        description={t('babyPhone.parent.silence')}
        onPress={() => {
          dispatch(parentConnectionChanged('lostSilenced'));
          openBabyPhone();
        }}
      />
    );
  }
  if (!titleKey || isOnScreen) return null;
  return (
    <StatusStrip
      isAlert={problem !== undefined}
      icon="sleepingChild"
      title={t(problem ? 'babyPhone.parent.notMonitored' : titleKey)}
      description={problem && t(`babyPhone.parent.${problem}`)}
      onPress={openBabyPhone}
    />
  );
}
