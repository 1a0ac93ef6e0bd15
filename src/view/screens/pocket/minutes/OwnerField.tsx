import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ActionPoint } from '../../../../../contracts/pocket/minutes/models';
import { Chip, FieldFrame, spacing } from '../../../../design-system';
import { FormField } from '../../../elements/FormField';
import { useOwnerOptions } from './useOwnerOptions';

/** Chooses a member, nobody, or the typed name of a person outside the shop. */
export function OwnerField({ control }: { control: Control<ActionPoint> }) {
  const { ownerOptions } = useOwnerOptions();
  const { field: idField } = useController({ control, name: 'ownerId' });
  const { field: nameField } = useController({ control, name: 'ownerName' });
  const [isTypingName, setIsTypingName] = useState(nameField.value !== '');

  function selectMember(ownerId: string | null) {
    setIsTypingName(false);
    idField.onChange(ownerId);
    nameField.onChange('');
  }

  function selectOtherPerson() {
    setIsTypingName(true);
    idField.onChange(null);
  }

  return (
    <>
      <FieldFrame label="Who">
        <View role="radiogroup" aria-label="Who" style={styles.chips}>
          {[...ownerOptions, { id: null, label: 'Nobody yet' }].map(({ id, label }) => (
            <Chip
              key={id ?? ''}
              label={label}
              isSelected={!isTypingName && idField.value === id}
              onPress={() => selectMember(id)}
            />
          ))}
          <Chip label="Someone else" isSelected={isTypingName} onPress={selectOtherPerson} />
        </View>
      </FieldFrame>
      {isTypingName && (
        <FormField control={control} name="ownerName" label="Their name" autoCapitalize="words" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
