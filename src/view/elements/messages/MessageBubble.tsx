import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Button,
  createThemedStyles,
  getNameTone,
  Icon,
  IconButton,
  radius,
  spacing,
  useChangeAnnouncement,
  type TextColor,
} from '../../../design-system';

type DeliveryState = 'pending' | 'sent' | 'failed';

export interface MessageBubbleProps {
  /** 'incoming' aligns left. 'own', 'ai' and 'colleague' speak for the shop and align right. */
  variant: 'incoming' | 'own' | 'ai' | 'colleague';
  authorName?: string;
  timeLabel: string;
  deliveryState?: DeliveryState;
  failureText?: string;
  onRetry?: () => void;
  /** Offers to delete a failed message. */
  onDelete?: () => void;
  text?: string;
  /** An attachment above text. In an 'own' bubble its text colour is 'onHero'. */
  children?: ReactNode;
}

export function MessageBubble({
  variant,
  authorName,
  timeLabel,
  deliveryState,
  failureText = 'Not sent',
  onRetry,
  onDelete,
  text,
  children,
}: MessageBubbleProps) {
  const styles = useStyles();
  const isOwn = variant === 'own';
  const isUnsent = deliveryState === 'pending' || deliveryState === 'failed';
  useChangeAnnouncement(deliveryState === 'failed' ? failureText : undefined);

  return (
    <View style={variant === 'incoming' ? styles.alignStart : styles.alignEnd}>
      <View style={[styles.bubble, styles[variant], isOwn && isUnsent && styles.unsent]}>
        <Author variant={variant} authorName={authorName} />
        {children}
        {Boolean(text) && (
          <AppText selectable color={isOwn ? 'onHero' : 'primary'}>
            {text}
          </AppText>
        )}
        <Timestamp
          timeLabel={timeLabel}
          deliveryState={deliveryState}
          color={isOwn ? 'onHeroMuted' : 'secondary'}
        />
      </View>
      {deliveryState === 'failed' && (
        <View style={[styles.line, styles.failure]}>
          <View style={[styles.line, styles.shrink]}>
            <Icon icon={CircleAlert} size={16} color="error" />
            <AppText role="alert" variant="detail" color="error" style={styles.shrink}>
              {failureText}
            </AppText>
          </View>
          <View style={styles.line}>
            {onRetry && <Button variant="text" size="small" label="Retry" onPress={onRetry} />}
            {onDelete && (
              <IconButton variant="plain" icon={Trash} label="Delete" onPress={onDelete} />
            )}
          </View>
        </View>
      )}
    </View>
  );
}

function Author({ variant, authorName }: Pick<MessageBubbleProps, 'variant' | 'authorName'>) {
  const styles = useStyles();
  if (variant === 'ai') {
    return (
      <View style={styles.line}>
        <Icon icon={Sparkles} size={13} color="ai" />
        <AppText variant="badge" color="ai">
          {authorName ?? 'AI'}
        </AppText>
      </View>
    );
  }
  if (variant === 'own' || !authorName) {
    return null;
  }
  return (
    <AppText variant="badge" color={variant === 'colleague' ? 'info' : getNameTone(authorName)}>
      {authorName}
    </AppText>
  );
}

function Timestamp({
  timeLabel,
  deliveryState,
  color,
}: Pick<MessageBubbleProps, 'timeLabel' | 'deliveryState'> & { color: TextColor }) {
  const styles = useStyles();
  const isPending = deliveryState === 'pending';
  return (
    <View style={[styles.line, styles.timestamp]}>
      {isPending && <Icon icon={Clock} size={12} color={color} />}
      <AppText variant="caption" color={color}>
        {isPending ? 'Pending' : timeLabel}
      </AppText>
      {deliveryState === 'sent' && (
        <View accessible role="img" aria-label="Sent">
          <Icon icon={Check} size={13} color={color} />
        </View>
      )}
    </View>
  );
}

const TAIL_RADIUS = 6;

const useStyles = createThemedStyles(colors => ({
  alignStart: { alignItems: 'flex-start' },
  alignEnd: { alignItems: 'flex-end' },
  bubble: {
    gap: 3,
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    borderRadius: radius.card,
  },
  incoming: {
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.card,
  },
  own: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.ownMessage },
  ai: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.fill.ai },
  colleague: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.fill.info },
  unsent: { backgroundColor: colors.pendingMessage },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  timestamp: { alignSelf: 'flex-end' },
  failure: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    maxWidth: '90%',
    minHeight: 28,
    marginTop: spacing.xs,
  },
  shrink: { flexShrink: 1 },
}));
