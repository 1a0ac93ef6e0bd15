import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';
import type { Conversation } from '../../../../contracts/inbox/models';
import { canManageConversation } from '../../../../contracts/inbox/permissions';
import {
  AppText,
  BottomBar,
  Button,
  ButtonRow,
  IconTile,
  spacing,
  useChangeAnnouncement,
  useIsVeryCompact,
} from '../../../design-system';
import { useAction } from '../../../hooks/useAction';
import { useSession } from '../../../shared/context/SessionContext';
import { getWaitingTime } from './labels';
import { useCloseConversation } from './useCloseConversation';

interface TakeOverBarProps {
  conversation: Conversation;
  getName(userId: string): string;
  nowMs: number;
}

/** Replaces the composer for everybody except the assignee. */
export function TakeOverBar({ conversation, getName, nowMs }: TakeOverBarProps) {
  const { user } = useSession();
  const takeOver = useAction('takeOverConversation');
  const close = useCloseConversation(conversation);
  const isVeryCompact = useIsVeryCompact();
  const canManage = canManageConversation(conversation, user);

  const summaries = {
    ai: {
      icon: Sparkles,
      tone: 'ai',
      title: 'With the AI',
      text: 'Take over to answer yourself.',
    },
    needs_person: {
      icon: Hand,
      tone: 'warning',
      title: `Waiting ${getWaitingTime(conversation, nowMs)}`,
      text: 'The AI has stopped replying.',
    },
    staff: {
      icon: User,
      tone: 'info',
      title: `With ${getName(conversation.assigneeId ?? '')}`,
      text: canManage
        ? 'To reply, transfer it to yourself from the menu.'
        : 'Only they can reply for now.',
    },
    closed: {
      icon: Check,
      tone: 'neutral',
      title: 'Closed',
      text: 'It reopens when the customer writes.',
    },
  } as const;
  const { icon, tone, title, text } = summaries[conversation.status];
  useChangeAnnouncement(title, `${conversation.status}/${conversation.assigneeId}`);

  return (
    <BottomBar>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.wide}>
          <AppText variant="rowTitle">{title}</AppText>
          {!isVeryCompact && (
            <AppText variant="detail" color="tertiary">
              {text}
            </AppText>
          )}
        </View>
      </View>
      <ButtonRow>
        {conversation.status !== 'closed' && canManage && (
          <Button
            variant="secondary"
            label="Close"
            isLoading={close.isSubmitting}
            onPress={() => close.submit()}
          />
        )}
        <Button
          label="Take over"
          isLoading={takeOver.isSubmitting}
          onPress={() => takeOver.submit({ conversationId: conversation.id })}
        />
      </ButtonRow>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wide: { flex: 1 },
});
