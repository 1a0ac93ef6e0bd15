import type { User } from '../../../../contracts/account/models';
import {
  canAccessChannel,
  getColleagueId,
  SHOP_CHANNEL_NAME,
} from '../../../../contracts/team/channelIds';
import { useMembers } from '../../../hooks/useMembers';
import type { ScreenProps } from '../../../navigation/types';
import { useSession } from '../../../shared/context/SessionContext';
import { formatCount } from '../../../shared/utils/formatText';
import { ROLE_LABELS } from '../../elements/ColleagueRow';
import { StackScreen } from '../../elements/StackScreen';
import { ChatNotFound } from './ChatNotFound';
import { VoicePlaybackProvider } from './messages/VoicePlaybackProvider';
import { TeamThread } from './TeamThread';

function describeShop(members: User[]): string | undefined {
  const onDutyCount = members.filter(member => member.onDuty).length;
  return members.length > 0
    ? `${formatCount(members.length, 'person', 'people')} · ${onDutyCount} on duty`
    : undefined;
}

function describeColleague({ role, onDuty }: User): string {
  return `${ROLE_LABELS[role]} · ${onDuty ? 'On duty' : 'Off duty'}`;
}

export function TeamThreadScreen({ route }: ScreenProps<'TeamThread'>) {
  const { channelId } = route.params;
  const { user } = useSession();
  const { getName, members, query } = useMembers();
  const colleagueId = getColleagueId(channelId, user.id);
  const colleague = members.find(({ id }) => id === colleagueId);

  if (!canAccessChannel(channelId, user.id)) {
    return (
      <StackScreen title="Chat">
        <ChatNotFound />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={colleagueId ? getName(colleagueId) : SHOP_CHANNEL_NAME}
      subtitle={colleagueId ? colleague && describeColleague(colleague) : describeShop(members)}
    >
      <VoicePlaybackProvider>
        <TeamThread
          channelId={channelId}
          getName={getName}
          hasColleagueLeft={colleagueId !== undefined && query.data !== undefined && !colleague}
        />
      </VoicePlaybackProvider>
    </StackScreen>
  );
}
