import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

const TAB_BAR_CLEARANCE = 72;

/** Draws the fake snackbar's message. */
export function PreviewSnackbar({ snackbar }) {
  const message = useStore(snackbar.store, (state) => state.message);
  if (!message) return null;
  return (
    <Snackbar
      key={message.text}
      visible
      duration={Snackbar.DURATION_SHORT}
      action={message.action && { label: message.action.text, onPress: message.action.onPress }}
      wrapperStyle={{ bottom: TAB_BAR_CLEARANCE, pointerEvents: 'box-none' }}
      onDismiss={() => snackbar.store.setState({ message: null })}
    >
      {message.text}
    </Snackbar>
  );
}
