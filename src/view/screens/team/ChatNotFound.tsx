import { EmptyState } from '../../../design-system';
import { StateScrollView } from '../../elements/StateScrollView';

export function ChatNotFound() {
  return (
    <StateScrollView>
      <EmptyState
        illustration="search"
        title="Chat not found"
        text="It may have been removed when a colleague left the shop."
      />
    </StateScrollView>
  );
}
