import type { ConversationEvent } from '../../../contracts/inbox/models';
import type { Customer } from '../../../functions/src/inbox/thread';
import type { MemberKey } from '../account';
import { CAFE_FAQS } from './faqs';

export type SeedEntry = { minutesAgo: number } & (
  | { sender: 'customer' | 'ai'; text: string }
  | { sender: 'staff'; memberKey: MemberKey; text: string; hasFailed?: boolean }
  | { sender: 'system'; event: ConversationEvent; memberKey?: MemberKey }
);

export interface SeedConversation extends Customer {
  unreadCount: number;
  entries: SeedEntry[];
}

const HOUR_MIN = 60;
const PERSON_REQUESTED_REPLY = "Of course. I'm getting someone from the team for you now.";
const UNSURE_REPLY = "I'm not sure about that one, so I've asked someone from the team to reply.";
const COMPLAINT_REPLY = "I'm sorry about that. I'm getting someone from the team to help you.";

const fromCustomer = (minutesAgo: number, text: string): SeedEntry => ({
  minutesAgo,
  sender: 'customer',
  text,
});
const fromAi = (minutesAgo: number, text: string): SeedEntry => ({
  minutesAgo,
  sender: 'ai',
  text,
});
const fromStaff = (
  minutesAgo: number,
  memberKey: MemberKey,
  text: string,
  hasFailed = false,
): SeedEntry => ({ minutesAgo, sender: 'staff', memberKey, text, hasFailed });
const fromSystem = (
  minutesAgo: number,
  event: ConversationEvent,
  memberKey?: MemberKey,
): SeedEntry => ({ minutesAgo, sender: 'system', event, memberKey });

export const CAFE_CONVERSATIONS: SeedConversation[] = [
  {
    conversationId: 'hannah-webb',
    channel: 'messaging',
    customerName: 'Hannah Webb',
    customerHandle: '+44 7700 900141',
    unreadCount: 2,
    entries: [
      fromCustomer(6, 'Hi! Are you open on Sunday?'),
      fromAi(6, CAFE_FAQS.hours.answer),
      fromCustomer(4, 'Great. Can I talk to someone about a cake order?'),
      fromAi(4, PERSON_REQUESTED_REPLY),
      fromSystem(4, 'person_requested'),
      fromCustomer(3, "It's for Saturday, 20 people"),
    ],
  },
  {
    conversationId: 'omar-diallo',
    channel: 'web',
    customerName: 'Omar Diallo',
    customerHandle: 'omar.diallo@example.com',
    unreadCount: 1,
    entries: [
      fromCustomer(9, 'I was charged twice yesterday, £18.40 each time'),
      fromAi(9, COMPLAINT_REPLY),
      fromSystem(9, 'passed_to_team'),
    ],
  },
  {
    conversationId: 'lucy-chen',
    channel: 'web',
    customerName: 'Lucy Chen',
    customerHandle: 'lucy.chen@example.com',
    unreadCount: 0,
    entries: [
      fromCustomer(33, 'Could I speak to someone about a table for six tomorrow?'),
      fromAi(33, PERSON_REQUESTED_REPLY),
      fromSystem(33, 'person_requested'),
      fromSystem(31, 'taken_over', 'owner'),
      fromStaff(30, 'owner', 'Hi Lucy, Maya here. What time suits you?'),
      fromCustomer(28, '1 pm, by the window if you can'),
      fromStaff(26, 'owner', 'Table for six is booked for 1 pm'),
    ],
  },
  {
    conversationId: 'tom-reilly',
    channel: 'messaging',
    customerName: 'Tom Reilly',
    customerHandle: '+44 7700 900272',
    unreadCount: 0,
    entries: [
      fromCustomer(44, 'Can I bring my dog?'),
      fromAi(44, CAFE_FAQS.dogs.answer),
      fromCustomer(43, 'And where do I park?'),
      fromAi(43, CAFE_FAQS.parking.answer),
    ],
  },
  {
    conversationId: 'sofia-marquez',
    channel: 'messaging',
    customerName: 'Sofía Márquez',
    customerHandle: '+44 7700 900385',
    unreadCount: 0,
    entries: [
      fromCustomer(78, 'I think I left a green scarf on the terrace'),
      fromAi(78, UNSURE_REPLY),
      fromSystem(78, 'passed_to_team'),
      fromSystem(74, 'taken_over', 'ben'),
      fromStaff(71, 'ben', "Found it! It's behind the counter with your name on it.", true),
    ],
  },
  {
    conversationId: 'george-whitfield',
    channel: 'web',
    customerName: 'George Whitfield',
    customerHandle: 'george.whitfield@example.com',
    unreadCount: 0,
    entries: [
      fromCustomer(125, 'Anything vegan on the menu?'),
      fromAi(125, CAFE_FAQS.vegan.answer),
    ],
  },
  {
    conversationId: 'aisha-noor',
    channel: 'messaging',
    customerName: 'Aisha Noor',
    customerHandle: '+44 7700 900518',
    unreadCount: 0,
    entries: [
      fromCustomer(22 * HOUR_MIN + 12, 'Could you put two sourdough loaves aside for me?'),
      fromAi(22 * HOUR_MIN + 12, UNSURE_REPLY),
      fromSystem(22 * HOUR_MIN + 12, 'passed_to_team'),
      fromSystem(22 * HOUR_MIN + 9, 'taken_over', 'priya'),
      fromStaff(22 * HOUR_MIN + 7, 'priya', "Done. They're at the till until we close."),
      fromCustomer(22 * HOUR_MIN + 2, 'Perfect, thank you!'),
      fromSystem(22 * HOUR_MIN, 'closed', 'priya'),
    ],
  },
  {
    conversationId: 'marcus-bell',
    channel: 'messaging',
    customerName: 'Marcus Bell',
    customerHandle: '+44 7700 900664',
    unreadCount: 0,
    entries: [
      fromCustomer(30 * HOUR_MIN, 'Can someone give me a price for an office breakfast?'),
      fromAi(30 * HOUR_MIN, PERSON_REQUESTED_REPLY),
      fromSystem(30 * HOUR_MIN, 'person_requested'),
      fromSystem(30 * HOUR_MIN - 6, 'taken_over', 'owner'),
      fromStaff(30 * HOUR_MIN - 8, 'owner', "It's £7.50 a head with coffee. How many are you?"),
    ],
  },
  {
    conversationId: 'ingrid-larsen',
    channel: 'web',
    customerName: 'Ingrid Larsen',
    customerHandle: 'ingrid.larsen@example.com',
    unreadCount: 0,
    entries: [
      fromCustomer(75 * HOUR_MIN, 'Do you do gift vouchers?'),
      fromAi(75 * HOUR_MIN, CAFE_FAQS.giftCards.answer),
      fromSystem(74 * HOUR_MIN, 'closed', 'jo'),
    ],
  },
];
