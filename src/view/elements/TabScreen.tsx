import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { IconButton, Screen, TabHeader } from '../../design-system';

interface TabScreenProps {
  title: string;
  /** Header actions before the Settings button. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every tab. */
export function TabScreen({ title, actions, children }: TabScreenProps) {
  const navigation = useNavigation();
  return (
    <Screen>
      <TabHeader title={title}>
        {actions}
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      {children}
    </Screen>
  );
}
