import { useNavigation } from '@react-navigation/native';

import { StateMessage } from '../../components/StateMessage.js';
import { ROUTES } from '../../constants/routes.js';
import { useViewer } from '../../hooks/useViewer.js';

/** Shows `children` with Premium; otherwise fills the screen with `title`, `message` and an offer. */
export function PremiumGate({ icon, title, message, children }) {
  const navigation = useNavigation();
  const { isPremium } = useViewer();
  if (isPremium) return children;

  return (
    <StateMessage
      icon={icon}
      title={title}
      message={message}
      action={{
        label: 'See Premium plans',
        onPress: () => navigation.navigate(ROUTES.paywall, { reason: 'discovery' }),
      }}
    />
  );
}
