import { useState } from 'react';
import { ChipGroup } from '../../../design-system';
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

export function ShopScreen() {
  const [sectionName, setSectionName] = useState<keyof typeof SECTIONS>('today');
  const pendingCount = usePendingApprovalCount();
  const Section = SECTIONS[sectionName];

  return (
    <TabScreen title="Shop">
      <ChipGroup
        label="Section"
        value={sectionName}
        onChange={setSectionName}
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
