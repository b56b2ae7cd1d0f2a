import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { QuestionSheet } from '../../components/sheet/QuestionSheet';

export function LeaveGuard({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <QuestionSheet
      title="Leave without importing?"
      message="The titles that you chose will be forgotten."
      yesLabel="Leave"
      noLabel="Stay"
      destructive
      onYes={() => navigation.dispatch(blockedAction)}
      onNo={() => setBlockedAction(undefined)}
    />
  );
}
