import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import {
  AppText,
  BottomBar,
  createThemedStyles,
  IconButton,
  inputTypography,
  sizes,
  spacing,
  useAnnouncement,
  useIsKeyboardVisible,
  useTabBarInset,
  useTheme,
} from '../../../design-system';

const LINE_HEIGHT = 22;
const MAX_VISIBLE_LINE_COUNT = 5;
const INPUT_PADDING = (sizes.touchTarget - LINE_HEIGHT) / 2;

export interface ComposerProps {
  text: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  /** Also the accessible name of the input. */
  placeholder: string;
  /** Longer text is kept, but shows the limit and disables Send. */
  maxLength: number;
  isSendDisabled?: boolean;
  isSending?: boolean;
  /** Allows sending without text, as when a photo is attached. */
  canSendEmpty?: boolean;
  onAttach?: () => void;
  /** Rendered above the input. */
  header?: ReactNode;
  /** Replaces Send while there is nothing to send. */
  idleAction?: ReactNode;
  /** Replaces Attach and the input, as during a recording. */
  inputReplacement?: ReactNode;
  /** Set it in a tab screen to clear the floating tab bar. */
  isAboveTabBar?: boolean;
}

export function Composer({
  text,
  onChangeText,
  onSend,
  placeholder,
  maxLength,
  isSendDisabled = false,
  isSending = false,
  canSendEmpty = false,
  onAttach,
  header,
  idleAction,
  inputReplacement,
  isAboveTabBar = false,
}: ComposerProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const tabBarInset = useTabBarInset();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasContent = canSendEmpty || text.trim() !== '';
  const excessLength = text.trim().length - maxLength;
  const limitText = `A message can have up to ${maxLength} characters.`;
  useAnnouncement(excessLength > 0 ? limitText : undefined);
  // An explicit height collapses the input after a send and keeps the placeholder on one line.
  const emptyHeight = Math.max(sizes.touchTarget, LINE_HEIGHT * fontScale + 2 * INPUT_PADDING);
  const visibleLineCount = Math.ceil(MAX_VISIBLE_LINE_COUNT / fontScale);
  const maxHeight = visibleLineCount * LINE_HEIGHT * fontScale + 2 * INPUT_PADDING;

  return (
    <BottomBar style={isAboveTabBar && !isKeyboardVisible && { paddingBottom: tabBarInset }}>
      {header}
      {excessLength > 0 && (
        <AppText role="alert" variant="detail" color="error">
          {`${limitText} Remove ${excessLength} to send it.`}
        </AppText>
      )}
      <View style={styles.row}>
        {inputReplacement ?? (
          <>
            {onAttach && <IconButton icon={Plus} label="Attach" onPress={() => onAttach()} />}
            <TextInput
              multiline
              aria-label={placeholder}
              value={text}
              onChangeText={onChangeText}
              placeholder={placeholder}
              placeholderTextColor={colors.text.tertiary}
              cursorColor={colors.action}
              keyboardAppearance={isDark ? 'dark' : 'light'}
              style={[styles.input, { maxHeight }, text === '' && { height: emptyHeight }]}
            />
          </>
        )}
        {idleAction && !hasContent && !isSending ? (
          idleAction
        ) : (
          <IconButton
            variant="primary"
            icon={ArrowUp}
            label="Send"
            isLoading={isSending}
            isDisabled={isSendDisabled || !hasContent || excessLength > 0}
            onPress={() => onSend()}
          />
        )}
      </View>
    </BottomBar>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    ...inputTypography,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    borderRadius: sizes.touchTarget / 2,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text.primary,
    backgroundColor: colors.muted,
  },
}));
