import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { ActionSheet, ListRow } from '../../../design-system';
import { appearanceChanged } from '../../../shared/redux/appearanceSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';

const OPTIONS = [
  { value: 'system', label: 'System', icon: SunMoon },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
] as const;

export function AppearanceRow() {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(state => state.appearance);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon={SunMoon}
        title="Appearance"
        trailing={OPTIONS.find(({ value }) => value === appearance)?.label}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Appearance"
        options={OPTIONS.map(({ value, ...option }) => ({
          ...option,
          isSelected: value === appearance,
          onPress: () => dispatch(appearanceChanged(value)),
        }))}
      />
    </>
  );
}
