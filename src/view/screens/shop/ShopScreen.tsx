import { useState } from 'react';
import { ChipGroup } from '../../../design-system';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { takingsDateSelected } from '../../../shared/redux/shopSlice';
import { TabScreen } from '../../elements/TabScreen';
import { ApprovalsSection } from './approvals/ApprovalsSection';
import { usePendingApprovalCount } from './approvals/usePendingApprovalCount';
import { BookingsSection } from './bookings/BookingsSection';
import { StockSection } from './stock/StockSection';
import { TodaySection } from './takings/TodaySection';

const SECTIONS = {
  today: TodaySection,
  bookings: BookingsSection,
  stock: StockSection,
  approvals: ApprovalsSection,
};

type SectionName = keyof typeof SECTIONS;

export function ShopScreen() {
  const [sectionName, setSectionName] = useState<SectionName>('today');
  const dispatch = useAppDispatch();
  const pendingCount = usePendingApprovalCount();
  const Section = SECTIONS[sectionName];

  function selectSection(name: SectionName) {
    setSectionName(name);
    if (name === 'today') {
      dispatch(takingsDateSelected(null));
    }
  }

  return (
    <TabScreen title="Shop">
      <ChipGroup
        label="Section"
        value={sectionName}
        onChange={selectSection}
        options={[
          { value: 'today', label: 'Today' },
          { value: 'bookings', label: 'Bookings' },
          { value: 'stock', label: 'Stock' },
          { value: 'approvals', label: 'Approvals', count: pendingCount },
        ]}
      />
      <Section />
    </TabScreen>
  );
}
