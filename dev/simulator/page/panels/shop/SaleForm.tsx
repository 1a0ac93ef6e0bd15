import { useState, type FormEvent } from 'react';
import type { PaymentType } from '../../../../../contracts/shop/takings';
import { CAFE_MENU, createReceiptLine, sumLines, type MenuItem } from '../../../../seed/data/menu';
import { ErrorMessage } from '../../components/ErrorMessage';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAction } from '../../useAction';
import { formatAmount, sendReceipt, type Till } from './till';

const PAYMENT_LABELS = { card: 'Card', cash: 'Cash', other: 'Other' };

export function SaleForm({ till }: { till: Till }) {
  const [items, setItems] = useState<MenuItem[]>([]);
  const [paymentType, setPaymentType] = useState<PaymentType>('card');
  const { runAction, isPending, errorMessage } = useAction();
  const lines = [...new Set(items)].map(item =>
    createReceiptLine(item, items.filter(other => other === item).length),
  );

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    void runAction(async () => {
      await sendReceipt(till, crypto.randomUUID(), paymentType, lines);
      setItems([]);
    });
  }

  return (
    <form className="card stack" onSubmit={handleSubmit}>
      <h2>Sale #{till.nextReceiptNumber}</h2>
      <div className="chips">
        {CAFE_MENU.map(item => (
          <button key={item.name} type="button" onClick={() => setItems([...items, item])}>
            {item.name}
          </button>
        ))}
      </div>
      <ul className="rows">
        {lines.map(({ name, quantity, priceMinor }) => (
          <li key={name}>
            {quantity} × {name} · {formatAmount(till, priceMinor)}
          </li>
        ))}
      </ul>
      <SegmentedControl<PaymentType>
        label="Payment"
        labelsByValue={PAYMENT_LABELS}
        value={paymentType}
        onChange={setPaymentType}
      />
      <ErrorMessage message={errorMessage} />
      <div className="row">
        <button className="button" disabled={isPending || lines.length === 0}>
          Charge {formatAmount(till, sumLines(lines))}
        </button>
        <button type="button" className="button secondary" onClick={() => setItems([])}>
          Clear
        </button>
      </div>
    </form>
  );
}
