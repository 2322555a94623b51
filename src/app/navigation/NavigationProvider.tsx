import {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useSelector } from 'react-redux';
import {
  routeChanged,
  routeRequestHandled,
  sectionChanged,
  selectCurrentRouteName,
  selectRequestedRoute,
} from '../../shared/navigation';
import { useAppDispatch } from '../../shared/store';
import { useTheme } from '../../shared/ui';

/** Connects React Navigation to the store: reports the current route and opens requested ones. */
export function NavigationProvider({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const { background, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const requestedRoute = useSelector(selectRequestedRoute);
  const currentRouteName = useSelector(selectCurrentRouteName);

  useEffect(() => {
    if (!requestedRoute || !navigationRef.isReady()) return;
    if (navigationRef.getRootState()?.routeNames.includes(requestedRoute.name)) {
      const { name, params } = requestedRoute;
      navigationRef.dispatch(CommonActions.navigate(name, params, { pop: name === 'Tabs' }));
      dispatch(routeRequestHandled());
    }
  }, [requestedRoute, currentRouteName, navigationRef, dispatch]);
  useEffect(() => () => void dispatch(routeChanged(undefined)), [dispatch]);

  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [background, isDark],
  );
  function reportRoute() {
    const { name, params } = navigationRef.getCurrentRoute() ?? {};
    dispatch(routeChanged(name));
    dispatch(sectionChanged(params && 'section' in params ? String(params.section) : undefined));
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={reportRoute}
      onStateChange={reportRoute}
    >
      {children}
    </NavigationContainer>
  );
}
