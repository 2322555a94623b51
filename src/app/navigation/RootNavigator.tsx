import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { selectIsSignedIn } from '../../entities/system';
import { showReadinessOnce } from '../../features/check-readiness';
import { useSetupLinks } from '../../features/open-setup-link';
import { AboutScreen } from '../../pages/about';
import { ActiveCallScreen } from '../../pages/active-call';
import { AlarmDetailScreen } from '../../pages/alarm-detail';
import { CameraScreen } from '../../pages/camera';
import { ChangePinScreen } from '../../pages/change-pin';
import { ConferenceScreen } from '../../pages/conference';
import { HistoryScreen } from '../../pages/history';
import { NewTaskScreen } from '../../pages/new-task';
import { PhotoViewerScreen } from '../../pages/photo-viewer';
import { RaiseAlarmScreen } from '../../pages/raise-alarm';
import { MapScreen } from '../../pages/map';
import { ServerEditorScreen, ServersScreen } from '../../pages/servers';
import { ReadinessScreen } from '../../pages/readiness';
import { LiveVideoScreen } from '../../pages/live-video';
import { ShelvedPointsScreen } from '../../pages/shelved-points';
import { SignInScreen } from '../../pages/sign-in';
import { SoundCheckScreen, SoundRuleScreen, SoundsScreen } from '../../pages/sounds';
import { TaskDetailScreen } from '../../pages/task-detail';
import { routeRequested, type StackRoutes } from '../../shared/navigation';
import { useAppDispatch } from '../../shared/store';
import { DetailStateProvider } from './DetailStateProvider';
import { ListDetailLayout } from './ListDetailLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

function HistoryLayout() {
  return (
    <ListDetailLayout
      List={HistoryScreen}
      Detail={AlarmDetailScreen}
      detailRouteName="AlarmDetail"
      placeholderIcon="history"
    />
  );
}

export function RootNavigator() {
  const dispatch = useAppDispatch();
  const isSignedIn = useSelector(selectIsSignedIn);
  useSetupLinks();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="AlarmDetail">
            {({ route: { params } }) => (
              <DetailStateProvider key={params.id} listId={params.listId}>
                <AlarmDetailScreen systemId={params.systemId} id={params.id} />
              </DetailStateProvider>
            )}
          </Stack.Screen>
          <Stack.Screen name="TaskDetail">
            {({ route: { params } }) => (
              <DetailStateProvider key={params.id} listId={params.listId}>
                <TaskDetailScreen systemId={params.systemId} id={params.id} />
              </DetailStateProvider>
            )}
          </Stack.Screen>
          <Stack.Screen name="NewTask">
            {({ route }) => <NewTaskScreen key={route.params.id} {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="RaiseAlarm" component={RaiseAlarmScreen} />
          <Stack.Screen name="Camera">
            {({ route }) => <CameraScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="PhotoViewer" options={{ gestureEnabled: false }}>
            {({ route }) => <PhotoViewerScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="Conference" component={ConferenceScreen} />
          <Stack.Screen name="Map" component={MapScreen} />
          <Stack.Screen name="LiveVideo">
            {({ route }) => <LiveVideoScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="ShelvedPoints" component={ShelvedPointsScreen} />
          <Stack.Screen
            name="ActiveCall"
            component={ActiveCallScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen name="History" component={HistoryLayout} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="ChangePin">
            {({ route }) => <ChangePinScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="Sounds" component={SoundsScreen} />
          <Stack.Screen name="SoundCheck" component={SoundCheckScreen} />
          <Stack.Screen name="SoundRule">
            {({ route }) => <SoundRuleScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="SwitchUser">
            {({ route }) => (
              <SignInScreen
                {...route.params}
                onSignedIn={() =>
                  dispatch(routeRequested({ name: 'Tabs', params: { screen: 'Alarms' } }))
                }
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="Servers" component={ServersScreen} />
          <Stack.Screen name="ServerEditor" component={ServerEditorScreen} />
          <Stack.Screen name="Readiness">
            {({ route }) => <ReadinessScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="AddSystem">
            {({ route, navigation }) => (
              <SignInScreen {...route.params} onSignedIn={navigation.goBack} />
            )}
          </Stack.Screen>
        </>
      ) : (
        <Stack.Screen name="SignIn">
          {({ route }) => (
            <SignInScreen {...route.params} onSignedIn={() => dispatch(showReadinessOnce())} />
          )}
        </Stack.Screen>
      )}
    </Stack.Navigator>
  );
}
