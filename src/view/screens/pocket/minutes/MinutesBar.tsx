import type { ReactNode } from 'react';
import { BottomBar, Button, ButtonRow } from '../../../../design-system';
import type { Submission } from '../../../../hooks/useSubmit';

interface MinutesBarProps {
  deletion: Submission<[]>;
  isSaved?: boolean;
  /** The main button. */
  children: ReactNode;
}

export function MinutesBar({ deletion, isSaved = false, children }: MinutesBarProps) {
  return (
    <BottomBar>
      <ButtonRow>
        <Button
          variant="dangerOutline"
          label={isSaved ? 'Delete' : 'Discard'}
          isLoading={deletion.isSubmitting}
          onPress={deletion.submit}
        />
        {children}
      </ButtonRow>
    </BottomBar>
  );
}
