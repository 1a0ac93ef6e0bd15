import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { DocumentContent } from '../../../../../contracts/pocket/fields';
import {
  AppText,
  Badge,
  Card,
  inputTypography,
  sizes,
  spacing,
  typography,
  useAnnouncement,
} from '../../../../design-system';
import { formatCount } from '../../../../shared/utils/formatText';
import { listRemainingWords } from './handwritingText';
import { MarkedTextInput } from './MarkedTextInput';

interface DocumentEditorProps {
  control: Control<DocumentContent>;
  uncertainWords: readonly string[];
}

function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="detail" color="error">
      {message}
    </AppText>
  ) : null;
}

export function DocumentEditor({ control, uncertainWords }: DocumentEditorProps) {
  const title = useController({ control, name: 'title' });
  const body = useController({ control, name: 'text' });
  const remainingWords = listRemainingWords(
    `${title.field.value} ${body.field.value}`,
    uncertainWords,
  );

  return (
    <Card style={styles.card}>
      <MarkedTextInput
        label="Title"
        placeholder="Title"
        value={title.field.value}
        onChangeText={text => title.field.onChange(text.replace(/\n/g, ' '))}
        uncertainWords={uncertainWords}
        textStyle={typography.section}
        style={styles.title}
      />
      <FieldError message={title.fieldState.error?.message} />
      <FieldError message={body.fieldState.error?.message} />
      <MarkedTextInput
        label="Text"
        placeholder="The text of the page"
        value={body.field.value}
        onChangeText={body.field.onChange}
        uncertainWords={uncertainWords}
        textStyle={styles.bodyText}
        style={styles.body}
      />
      {remainingWords.length > 0 && (
        <Badge
          tone="warning"
          label={`${formatCount(remainingWords.length, 'word')} to check: ${remainingWords.join(', ')}`}
          style={styles.badge}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  title: { minHeight: sizes.touchTarget },
  // The padding leaves room for a line that the input wraps and its copy does not.
  body: { flexGrow: 1, minHeight: 120, paddingBottom: spacing.xl },
  bodyText: { ...inputTypography, lineHeight: 26 },
  badge: { marginTop: spacing.md },
});
