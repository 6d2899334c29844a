import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

interface DiscardPrompt {
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

/** Blocks navigation away while `isEnabled`. Returns a prompt while a navigation action is pending. */
export function useDiscardGuard(isEnabled: boolean): DiscardPrompt | undefined {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(isEnabled, ({ data }) => setPendingAction(data.action));

  if (!pendingAction) return undefined;
  return {
    confirmDiscard() {
      setPendingAction(undefined);
      navigation.dispatch(pendingAction);
    },
    cancelDiscard: () => setPendingAction(undefined),
  };
}
