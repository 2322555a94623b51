import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SignInScreen } from '../../pages/sign-in';
import type { StackRoutes } from '../../shared/navigation';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
