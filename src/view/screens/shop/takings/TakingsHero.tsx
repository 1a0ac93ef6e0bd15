import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { StyleSheet, View } from 'react-native';
import type { Takings } from '../../../../../contracts/shop/takings';
import { AppText, HeroGradient, Icon } from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import { formatCount } from '../../../../shared/utils/formatText';
import { Headline } from '../Headline';
import { HourlyChart } from './HourlyChart';
import { compareTakings } from './takingsFigures';

const TREND_ICONS = { up: TrendingUp, down: TrendingDown, level: MoveRight };

export function TakingsHero({ takings, isToday }: { takings: Takings; isToday: boolean }) {
  const { formatMoney } = useFormatter();
  const { totalMinor, previousWeekTotalMinor, receiptCount, currency } = takings;
  const periodName = isToday ? 'this time last week' : 'the week before';
  const comparison = compareTakings(totalMinor, previousWeekTotalMinor, periodName);

  return (
    <HeroGradient>
      <View accessible style={styles.figures}>
        <AppText color="onHeroMuted">
          {`${isToday ? 'Takings today' : 'Takings'} · ${formatCount(receiptCount, 'receipt')}`}
        </AppText>
        <Headline text={formatMoney(totalMinor, currency)} color="onHero" />
        {comparison && (
          <View style={styles.comparison}>
            <Icon icon={TREND_ICONS[comparison.direction]} size={16} color="gold" />
            <AppText variant="detailStrong" color="gold" style={styles.comparisonText}>
              {comparison.text}
            </AppText>
          </View>
        )}
      </View>
      {receiptCount > 0 && <HourlyChart takings={takings} />}
    </HeroGradient>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 2 },
  comparison: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  comparisonText: { flex: 1 },
});
