import { selectMembers, selectRequests } from '../../../traffic';
import type { Panel, PanelProps } from '../panel';
import { RequestForm } from './RequestForm';
import { RequestList } from './RequestList';
import { SaleForm } from './SaleForm';
import type { Till } from './till';

/** Follows the numbers of the seeded receipts. */
const FIRST_RECEIPT_NUMBER = 10501;

function TillPanel({ businessId, traffic }: PanelProps) {
  const business = selectRequests(traffic, 'business.upsert').at(-1)?.data;
  const tillId = business?.tillIds?.[0];
  if (!business || !tillId) {
    return <p className="card hint">This business has no till.</p>;
  }
  const till: Till = {
    businessId,
    tillId,
    tillName: 'Front counter',
    currency: business.currency,
    locale: business.locale,
    nextReceiptNumber: FIRST_RECEIPT_NUMBER + selectRequests(traffic, 'receipts.create').length,
  };

  return (
    <div className="stack">
      <div className="columns">
        <SaleForm till={till} />
        <RequestForm till={till} members={selectMembers(traffic)} />
      </div>
      <RequestList till={till} traffic={traffic} />
    </div>
  );
}

export const tillPanel: Panel = {
  title: 'Till',
  description: 'Ring up a sale, or ask a manager for a refund or the cash drawer.',
  Component: TillPanel,
};
