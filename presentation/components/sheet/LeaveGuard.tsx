import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { QuestionSheet } from './QuestionSheet';

interface Props {
  isEnabled: boolean;
  title: string;
  message: string;
  yesLabel: string;
  noLabel: string;
}

/** While `isEnabled`, asks for confirmation before any navigation that closes the screen. */
export function LeaveGuard({ isEnabled, ...texts }: Props): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <QuestionSheet
      {...texts}
      destructive
      onYes={() => navigation.dispatch(blockedAction)}
      onNo={() => setBlockedAction(undefined)}
    />
  );
}
