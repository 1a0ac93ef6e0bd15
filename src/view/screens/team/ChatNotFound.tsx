import { EmptyState } from '../../../design-system';
import { ScreenScrollView } from '../../elements/ScreenScrollView';

export function ChatNotFound() {
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="search"
        title="Chat not found"
        text="It may have been removed when a colleague left the shop."
      />
    </ScreenScrollView>
  );
}
