import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { useRuntime } from '../../hooks/useRuntime.js';
import { useViewer } from '../../hooks/useViewer.js';
import { CodeStep } from './CodeStep.js';
import { MethodsStep } from './MethodsStep.js';
import { NewAccountStep } from './NewAccountStep.js';
import { PasswordStep } from './PasswordStep.js';
import { PhoneNumberStep } from './PhoneNumberStep.js';
import { SIGN_IN_STEPS } from './signInSteps.js';

const Stack = createNativeStackNavigator();

/** The one sign-in prompt. `useRequireAccount` opens it with a `reason` and a pending action. */
export function SignInScreen({ navigation, route }) {
  const { session } = useRuntime().stores;
  const { userId } = useViewer();
  const reason = route.params?.reason;

  useEffect(
    () => navigation.addListener('beforeRemove', () => session.setState({ pendingAction: null })),
    [navigation, session],
  );

  useEffect(() => {
    if (!userId) return;
    const { pendingAction } = session.getState();
    navigation.goBack();
    pendingAction?.();
  }, [navigation, session, userId]);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name={SIGN_IN_STEPS.methods}
        component={MethodsStep}
        initialParams={{ reason }}
      />
      <Stack.Screen name={SIGN_IN_STEPS.password} component={PasswordStep} />
      <Stack.Screen name={SIGN_IN_STEPS.newAccount} component={NewAccountStep} />
      <Stack.Screen name={SIGN_IN_STEPS.phoneNumber} component={PhoneNumberStep} />
      <Stack.Screen name={SIGN_IN_STEPS.code} component={CodeStep} />
    </Stack.Navigator>
  );
}
