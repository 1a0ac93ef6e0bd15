import { StyleSheet } from 'react-native';
import { Badge, type BadgeProps } from '../../../design-system';

/** A centred line in a thread for something that happened, such as a take-over. */
export function ThreadEvent(props: Omit<BadgeProps, 'style'>) {
  return <Badge {...props} style={styles.event} />;
}

const styles = StyleSheet.create({
  event: { justifyContent: 'center' },
});
