import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { Notice } from '../../../../contracts/notices/models';
import { isManagerRole } from '../../../../contracts/roles';
import { BottomBar, Button, ChipGroup } from '../../../design-system';
import { usePagedQuery } from '../../../hooks/data/useLiveQuery';
import type { ScreenProps } from '../../../navigation/types';
import { getFinishedNoticesSource } from '../../../services/backend/notices';
import { useSession } from '../../../shared/context/SessionContext';
import { GroupedList } from '../../elements/GroupedList';
import { LoadableView } from '../../elements/LoadableView';
import { StackScreen } from '../../elements/StackScreen';
import { NoticeSummary } from './NoticeSummary';
import { useActiveNotices } from './useActiveNotices';

function renderNotice(notice: Notice) {
  return <NoticeSummary notice={notice} />;
}

function ActiveNotices() {
  return (
    <LoadableView
      loadable={useActiveNotices()}
      empty={{
        illustration: 'notices',
        title: 'Nothing on the tills',
        text: 'A notice shows here and on every till until all staff have tapped Got it.',
      }}
    >
      {notices => <GroupedList items={notices} renderRow={renderNotice} />}
    </LoadableView>
  );
}

function FinishedNotices() {
  const query = usePagedQuery(getFinishedNoticesSource(useSession().business.id));
  return (
    <LoadableView
      loadable={query}
      empty={{
        illustration: 'notices',
        title: 'No earlier notices',
        text: 'Notices stay readable here after they leave the tills.',
      }}
    >
      {notices => (
        <GroupedList
          items={notices}
          renderRow={renderNotice}
          hasMore={query.hasMore}
          onLoadMore={query.loadMore}
        />
      )}
    </LoadableView>
  );
}

export function NoticesScreen({ navigation }: ScreenProps<'Notices'>) {
  const { user } = useSession();
  const [filter, setFilter] = useState<'active' | 'history'>('active');
  const activeCount = useActiveNotices().data?.length;

  return (
    <StackScreen title="Notices">
      <ChipGroup
        label="Filter"
        value={filter}
        onChange={setFilter}
        options={[
          { value: 'active', label: 'Active', count: activeCount },
          { value: 'history', label: 'History' },
        ]}
      />
      {filter === 'active' ? <ActiveNotices /> : <FinishedNotices />}
      {isManagerRole(user.role) && (
        <BottomBar>
          <Button label="New notice" icon={Plus} onPress={() => navigation.navigate('NewNotice')} />
        </BottomBar>
      )}
    </StackScreen>
  );
}
