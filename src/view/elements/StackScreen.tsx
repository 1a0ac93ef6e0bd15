import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen, StackHeader } from '../../design-system';

interface StackScreenProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen that has a back button. */
export function StackScreen({ title, subtitle, actions, children }: StackScreenProps) {
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader title={title} subtitle={subtitle} onBack={navigation.goBack}>
        {actions}
      </StackHeader>
      {children}
    </Screen>
  );
}
