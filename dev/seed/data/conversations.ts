import type { ConversationEvent } from '../../../contracts/inbox/models';
import type { Customer } from '../../../functions/src/inbox/thread';
import type { MemberKey } from '../account';
import { CAFE_FAQS } from './faqs';

export type SeedEntry = { minutesAgo: number } & (
  | { sender: 'customer' | 'ai'; text: string }
  | { sender: 'staff'; memberKey: MemberKey; text: string; hasFailed?: boolean }
  | { sender: 'system'; event: ConversationEvent; memberKey?: MemberKey; summary?: string }
);

export interface SeedConversation extends Customer {
  unreadCount: number;
  entries: SeedEntry[];
}

const MINUTES_PER_HOUR = 60;
const PERSON_REQUESTED_REPLY = "Of course. I'm getting someone from the team for you now.";
const UNSURE_REPLY = "I'm not sure about that one, so I've asked someone from the team to reply.";
const COMPLAINT_REPLY = "I'm sorry about that. I'm getting someone from the team to help you.";
const CALLBACK_REPLY =
  "Sorry, we couldn't take your call. Leave a message with your number and a good time, and we'll call you back.";

const createCustomerEntry = (minutesAgo: number, text: string): SeedEntry => ({
  minutesAgo,
  sender: 'customer',
  text,
});
const createAiEntry = (minutesAgo: number, text: string): SeedEntry => ({
  minutesAgo,
  sender: 'ai',
  text,
});
const createStaffEntry = (
  minutesAgo: number,
  memberKey: MemberKey,
  text: string,
  hasFailed = false,
): SeedEntry => ({ minutesAgo, sender: 'staff', memberKey, text, hasFailed });
const createEventEntry = (
  minutesAgo: number,
  event: ConversationEvent,
  memberKey?: MemberKey,
): SeedEntry => ({ minutesAgo, sender: 'system', event, memberKey });
const createCallEntry = (minutesAgo: number, summary: string): SeedEntry => ({
  minutesAgo,
  sender: 'system',
  event: 'call_escalated',
  summary,
});

export const CAFE_CONVERSATIONS: SeedConversation[] = [
  {
    conversationId: 'hannah-webb',
    channel: 'messaging',
    customerName: 'Hannah Webb',
    customerHandle: '+44 7700 900141',
    unreadCount: 2,
    entries: [
      createCustomerEntry(6, 'Hi! Are you open on Sunday?'),
      createAiEntry(6, CAFE_FAQS.hours.answer),
      createCustomerEntry(4, 'Great. Can I talk to someone about a cake order?'),
      createAiEntry(4, PERSON_REQUESTED_REPLY),
      createEventEntry(4, 'person_requested'),
      createCustomerEntry(3, "It's for Saturday, 20 people"),
    ],
  },
  {
    conversationId: 'omar-diallo',
    channel: 'web',
    customerName: 'Omar Diallo',
    customerHandle: 'omar.diallo@example.com',
    unreadCount: 1,
    entries: [
      createCustomerEntry(9, 'I was charged twice yesterday, £18.40 each time'),
      createAiEntry(9, COMPLAINT_REPLY),
      createEventEntry(9, 'passed_to_team'),
    ],
  },
  {
    conversationId: 'dan-hughes',
    channel: 'web',
    customerName: 'Dan Hughes',
    customerHandle: 'dan.hughes@example.com',
    unreadCount: 2,
    entries: [
      createCallEntry(18, 'Has booked a table for four and wants to bring two more people.'),
      createEventEntry(17, 'call_missed'),
      createAiEntry(17, CALLBACK_REPLY),
      createCustomerEntry(16, '07700 900733. Any time is fine'),
    ],
  },
  {
    conversationId: 'lucy-chen',
    channel: 'web',
    customerName: 'Lucy Chen',
    customerHandle: 'lucy.chen@example.com',
    unreadCount: 0,
    entries: [
      createCustomerEntry(33, 'Could I speak to someone about a table for six tomorrow?'),
      createAiEntry(33, PERSON_REQUESTED_REPLY),
      createEventEntry(33, 'person_requested'),
      createEventEntry(31, 'taken_over', 'owner'),
      createStaffEntry(30, 'owner', 'Hi Lucy, Maya here. What time suits you?'),
      createCustomerEntry(28, '1 pm, by the window if you can'),
      createStaffEntry(26, 'owner', 'Table for six is booked for 1 pm'),
    ],
  },
  {
    conversationId: 'tom-reilly',
    channel: 'messaging',
    customerName: 'Tom Reilly',
    customerHandle: '+44 7700 900272',
    unreadCount: 0,
    entries: [
      createCustomerEntry(44, 'Can I bring my dog?'),
      createAiEntry(44, CAFE_FAQS.dogs.answer),
      createCustomerEntry(43, 'And where do I park?'),
      createAiEntry(43, CAFE_FAQS.parking.answer),
    ],
  },
  {
    conversationId: 'grace-miller',
    channel: 'web',
    customerName: 'Grace Miller',
    customerHandle: 'grace.miller@example.com',
    unreadCount: 0,
    entries: [
      createCallEntry(58, 'Asks whether the carrot cake can be made without walnuts.'),
      createEventEntry(58, 'call_answered', 'priya'),
      createEventEntry(55, 'call_ended'),
      createStaffEntry(54, 'priya', 'As promised: one without walnuts, ready on Friday from 10.'),
    ],
  },
  {
    conversationId: 'sofia-marquez',
    channel: 'messaging',
    customerName: 'Sofía Márquez',
    customerHandle: '+44 7700 900385',
    unreadCount: 0,
    entries: [
      createCustomerEntry(78, 'I think I left a green scarf on the terrace'),
      createAiEntry(78, UNSURE_REPLY),
      createEventEntry(78, 'passed_to_team'),
      createEventEntry(74, 'taken_over', 'ben'),
      createStaffEntry(71, 'ben', "Found it! It's behind the counter with your name on it.", true),
    ],
  },
  {
    conversationId: 'george-whitfield',
    channel: 'web',
    customerName: 'George Whitfield',
    customerHandle: 'george.whitfield@example.com',
    unreadCount: 0,
    entries: [
      createCustomerEntry(125, 'Anything vegan on the menu?'),
      createAiEntry(125, CAFE_FAQS.vegan.answer),
    ],
  },
  {
    conversationId: 'aisha-noor',
    channel: 'messaging',
    customerName: 'Aisha Noor',
    customerHandle: '+44 7700 900518',
    unreadCount: 0,
    entries: [
      createCustomerEntry(
        22 * MINUTES_PER_HOUR + 12,
        'Could you put two sourdough loaves aside for me?',
      ),
      createAiEntry(22 * MINUTES_PER_HOUR + 12, UNSURE_REPLY),
      createEventEntry(22 * MINUTES_PER_HOUR + 12, 'passed_to_team'),
      createEventEntry(22 * MINUTES_PER_HOUR + 9, 'taken_over', 'priya'),
      createStaffEntry(
        22 * MINUTES_PER_HOUR + 7,
        'priya',
        "Done. They're at the till until we close.",
      ),
      createCustomerEntry(22 * MINUTES_PER_HOUR + 2, 'Perfect, thank you!'),
      createEventEntry(22 * MINUTES_PER_HOUR, 'closed', 'priya'),
    ],
  },
  {
    conversationId: 'marcus-bell',
    channel: 'messaging',
    customerName: 'Marcus Bell',
    customerHandle: '+44 7700 900664',
    unreadCount: 0,
    entries: [
      createCustomerEntry(
        30 * MINUTES_PER_HOUR,
        'Can someone give me a price for an office breakfast?',
      ),
      createAiEntry(30 * MINUTES_PER_HOUR, PERSON_REQUESTED_REPLY),
      createEventEntry(30 * MINUTES_PER_HOUR, 'person_requested'),
      createEventEntry(30 * MINUTES_PER_HOUR - 6, 'taken_over', 'owner'),
      createStaffEntry(
        30 * MINUTES_PER_HOUR - 8,
        'owner',
        "It's £7.50 a head with coffee. How many are you?",
      ),
    ],
  },
  {
    conversationId: 'ingrid-larsen',
    channel: 'web',
    customerName: 'Ingrid Larsen',
    customerHandle: 'ingrid.larsen@example.com',
    unreadCount: 0,
    entries: [
      createCustomerEntry(75 * MINUTES_PER_HOUR, 'Do you do gift vouchers?'),
      createAiEntry(75 * MINUTES_PER_HOUR, CAFE_FAQS.giftCards.answer),
      createEventEntry(74 * MINUTES_PER_HOUR, 'closed', 'jo'),
    ],
  },
];
