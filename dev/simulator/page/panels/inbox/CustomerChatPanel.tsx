import { useState } from 'react';
import type { Customer } from '../../../../../functions/src/inbox/thread';
import type { Panel, PanelProps } from '../panel';
import { ChatComposer } from './ChatComposer';
import { CHANNEL_LABELS, listChatMessages, listCustomers } from './chats';
import { ChatThread } from './ChatThread';
import './customerChat.css';
import { NewCustomerForm } from './NewCustomerForm';

const FIRST_CUSTOMER: Customer = {
  conversationId: 'alex-morgan',
  channel: 'web',
  customerName: 'Alex Morgan',
  customerHandle: 'alex.morgan@example.com',
};

function CustomerChatPanel({ businessId, traffic }: PanelProps) {
  const [newCustomers, setNewCustomers] = useState([FIRST_CUSTOMER]);
  const [customer, setCustomer] = useState(FIRST_CUSTOMER);

  function addCustomer(newCustomer: Customer) {
    setNewCustomers([newCustomer, ...newCustomers]);
    setCustomer(newCustomer);
  }

  return (
    <div className="customer-chat">
      <div className="stack">
        <div className="card customer-list">
          {listCustomers(businessId, traffic, newCustomers).map(item => (
            <button
              key={item.conversationId}
              aria-current={item.conversationId === customer.conversationId}
              onClick={() => setCustomer(item)}
            >
              <strong>{item.customerName}</strong>
              <span className="hint">{CHANNEL_LABELS[item.channel]}</span>
            </button>
          ))}
        </div>
        <NewCustomerForm onCreate={addCustomer} />
      </div>
      <div className="card chat" key={customer.conversationId}>
        <header>
          <h2>{customer.customerName}</h2>
          <p className="hint">
            {CHANNEL_LABELS[customer.channel]} · {customer.customerHandle}
          </p>
        </header>
        <ChatThread messages={listChatMessages(businessId, traffic, customer.conversationId)} />
        <ChatComposer businessId={businessId} customer={customer} />
      </div>
    </div>
  );
}

export const customerChatPanel: Panel = {
  title: 'Customer chat',
  description: 'Write to the shop as a customer. Replies from the AI and from staff appear here.',
  Component: CustomerChatPanel,
};
