import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsGuest } from '../../entities/system';
import { AlarmDetailScreen } from '../../pages/alarm-detail';
import { AlarmInboxScreen } from '../../pages/alarm-inbox';
import { BabyPhoneScreen } from '../../pages/baby-phone';
import { CallScreen } from '../../pages/call';
import { SafetyScreen } from '../../pages/safety';
import { SettingsScreen } from '../../pages/settings';
import { TaskDetailScreen } from '../../pages/task-detail';
import { TaskListScreen } from '../../pages/task-list';
import type { TabRoutes } from '../../shared/navigation';
import { Icon, type IconName } from '../../shared/ui';
import { ListDetailLayout } from './ListDetailLayout';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function createTabOptions(title: string, icon: IconName) {
  const tabBarIcon = ({ color, size }: { color: string; size: number }) => (
    <Icon name={icon} color={color} size={size} />
  );
  return { title, tabBarIcon };
}

function AlarmsTab() {
  return (
    <ListDetailLayout
      List={AlarmInboxScreen}
      Detail={AlarmDetailScreen}
      detailRouteName="AlarmDetail"
      placeholderIcon="alarmBell"
    />
  );
}

function TasksTab() {
  return (
    <ListDetailLayout
      List={TaskListScreen}
      Detail={TaskDetailScreen}
      detailRouteName="TaskDetail"
      placeholderIcon="wrench"
    />
  );
}

export function TabNavigator() {
  const { t } = useTranslation();
  const isGuest = useSelector(selectIsGuest);
  return (
    <Tabs.Navigator
      key={String(isGuest)}
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      {isGuest && (
        <Tabs.Screen
          name="Safety"
          component={BabyPhoneScreen}
          initialParams={{ section: 'babyPhone' }}
          options={createTabOptions(t('babyPhone.title'), 'sleepingChild')}
        />
      )}
      <Tabs.Screen
        name="Alarms"
        component={AlarmsTab}
        options={createTabOptions(t('common.tabs.alarms'), 'alarmBell')}
      />
      {!isGuest && (
        <>
          <Tabs.Screen
            name="Tasks"
            component={TasksTab}
            options={createTabOptions(t('common.tabs.tasks'), 'wrench')}
          />
          <Tabs.Screen
            name="Call"
            component={CallScreen}
            options={createTabOptions(t('common.tabs.call'), 'dialPad')}
          />
          <Tabs.Screen
            name="Safety"
            component={SafetyScreen}
            options={createTabOptions(t('common.tabs.safety'), 'guard')}
          />
        </>
      )}
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), 'cog')}
      />
    </Tabs.Navigator>
  );
}
