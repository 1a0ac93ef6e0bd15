import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Image from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  HeroGradient,
  Icon,
  IconButton,
  ListGroup,
  ListRow,
  spacing,
  useIsLargeText,
  type Tone,
} from '../../../design-system';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectActiveMeeting } from '../../../shared/redux/pocket/minutes/meetingsSlice';
import { useStartIntake } from './intakes/useStartIntake';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { usePickPage } from './usePickPage';

interface ToolCardProps {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  iconTone: Tone;
  onPress(): void;
}

function ToolCard(rowProps: ToolCardProps) {
  return (
    <ListGroup>
      <ListRow {...rowProps} hasChevron />
    </ListGroup>
  );
}

function ScanStockCard() {
  const start = useStartIntake();
  const isLargeText = useIsLargeText();
  return (
    <HeroGradient style={styles.hero}>
      <View style={styles.heroContent}>
        <AppText role="heading" variant="section" color="onHero">
          Scan stock
        </AppText>
        <AppText color="onHeroMuted">Photograph a delivery note or a receipt.</AppText>
        <View style={styles.heroActions}>
          <Button
            label="Scan"
            variant="gold"
            size="small"
            icon={Camera}
            onPress={() => start.submit('camera')}
          />
          <IconButton
            label="Scan a saved photo"
            variant="hero"
            icon={Image}
            onPress={() => start.submit('library')}
          />
        </View>
      </View>
      {!isLargeText && (
        <View style={styles.heroIcon}>
          <Icon icon={ScanText} size={72} color="onHero" />
        </View>
      )}
    </HeroGradient>
  );
}

export function PocketTools() {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasActiveMeeting = useAppSelector(state => selectActiveMeeting(state) !== undefined);
  const pickHandwriting = usePickPage(photo => navigation.navigate('Handwriting', { photo }));
  return (
    <View style={styles.tools}>
      <ScanStockCard />
      <ToolCard
        title="Meeting minutes"
        subtitle={
          hasActiveMeeting ? 'Back to your recording' : 'Record, then get the action points'
        }
        icon={Mic}
        iconTone="ai"
        onPress={() => navigation.navigate('RecordMeeting')}
      />
      <ToolCard
        title="Handwriting"
        subtitle="Turn a page into a document"
        icon={PenLine}
        iconTone="teal"
        onPress={() => setIsSheetVisible(true)}
      />
      <PhotoSourceSheet
        title="Photograph the page"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSelect={pickHandwriting.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: spacing.md },
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heroContent: { flex: 1, gap: spacing.xs },
  heroActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  heroIcon: { opacity: 0.35 },
});
