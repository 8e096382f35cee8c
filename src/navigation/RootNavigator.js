import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { AssignmentDetailScreen } from '../screens/AssignmentDetail/AssignmentDetailScreen.js';
import { CameraScreen } from '../screens/Camera/CameraScreen.js';
import { FloorPlanScreen } from '../screens/FloorPlan/FloorPlanScreen.js';
import { PlanPlacementScreen } from '../screens/FloorPlan/PlanPlacementScreen.js';
import { ObservationScreen } from '../screens/Observation/ObservationScreen.js';
import { PhotoViewerScreen } from '../screens/PhotoViewer/PhotoViewerScreen.js';
import { SignInScreen } from '../screens/SignIn/SignInScreen.js';
import { selectSession } from '../store/session.js';
import { TabNavigator } from './TabNavigator.js';
import { useNavigationTheme } from './useNavigationTheme.js';

const Stack = createNativeStackNavigator();
const DOCUMENT_TITLE = { formatter: () => 'Floornote' };

export function RootNavigator() {
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const isSignedIn = useSelector((state) => selectSession(state).status === 'signedIn');

  // Plans and photos are cached in memory only, and the wipe of their files does not reach that.
  useEffect(() => {
    if (!isSignedIn) Image.clearMemoryCache();
  }, [isSignedIn]);

  if (!isSignedIn) return <SignInScreen />;
  return (
    <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AssignmentDetail" component={AssignmentDetailScreen} />
        <Stack.Screen name="Observation" component={ObservationScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        {/* From iOS 26 a rightward drag anywhere goes back, unless this option is off. */}
        <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
          <Stack.Screen name="FloorPlan" component={FloorPlanScreen} />
          <Stack.Screen name="PlanPlacement" component={PlanPlacementScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
