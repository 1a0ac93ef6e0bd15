import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { addDays } from '../../../../../contracts/wallClock';
import { IconButton } from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../../../shared/redux/hooks';
import { selectTakingsDate, takingsDateSelected } from '../../../../shared/redux/shopSlice';
import { DATE_WITH_YEAR } from '../dateOptions';
import { DayHeader } from '../DayHeader';
import { useToday } from '../useToday';
import { DayTakings } from './DayTakings';

export function TodaySection() {
  const today = useToday();
  const { formatCalendarDate } = useFormatter();
  const dispatch = useAppDispatch();
  const date = useAppSelector(selectTakingsDate) ?? today;
  const selectDate = (nextDate: string) =>
    dispatch(takingsDateSelected(nextDate < today ? nextDate : null));

  return (
    <>
      <DayHeader
        title={formatCalendarDate(date, { weekday: 'long' })}
        subtitle={formatCalendarDate(date, DATE_WITH_YEAR)}
        date={date}
        maximumDate={today}
        onChangeDate={selectDate}
      >
        <IconButton
          icon={ChevronLeft}
          label="Previous day"
          onPress={() => selectDate(addDays(date, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next day"
          isDisabled={date === today}
          onPress={() => selectDate(addDays(date, 1))}
        />
      </DayHeader>
      <DayTakings key={date} date={date} isToday={date === today} />
    </>
  );
}
