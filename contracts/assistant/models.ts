import { getUserPath } from '../paths';

export const MAX_ASSISTANT_MESSAGE_LENGTH = 500;

export const SUGGESTED_PROMPTS: [string, ...string[]] = [
  'Manchester to Lisbon next Friday',
  'LHR to JFK in two weeks',
  'Fly to Rome tomorrow',
];

export interface FlightOption {
  /** IATA airport codes. */
  origin: string;
  destination: string;
  departAtMs: number;
  arriveAtMs: number;
  stopCount: number;
  priceMinor: number;
  currency: string;
}

/** A flight with what a card needs to show times that are local to each airport. */
export interface FlightCard extends FlightOption {
  originTimeZone: string;
  destinationTimeZone: string;
  /** The local arrival date minus the local departure date. It can be negative. */
  arrivalDayOffset: number;
}

/** What the user has said so far. A place is the codes of its airports, in one or more cities. */
export interface FlightRequest {
  origin?: string[];
  destination?: string[];
  /** YYYY-MM-DD at the origin. */
  date?: string;
  /** The field that the assistant has asked for. */
  awaitedField?: 'origin' | 'destination' | 'date';
}

export interface AssistantReply {
  text: string;
  /** Set if a search ran. */
  searchResult?: 'found' | 'empty' | 'failed';
  flights?: FlightCard[];
  /** Answers that the user can send with a tap. */
  suggestions?: string[];
  /** The context in which the next message is read. */
  request: FlightRequest;
}

/** One message of the user together with its reply, so that neither exists without the other. */
export interface AssistantMessage<Time = number> {
  id: string;
  text: string;
  reply: AssistantReply;
  sentAt: Time;
}

export type AssistantTaskState = 'pending' | 'approved' | 'rejected' | 'done';

export interface AssistantTask<Time = number> {
  id: string;
  userId: string;
  computerName: string;
  description: string;
  /** Exactly what the computer will do. */
  action: string;
  state: AssistantTaskState;
  /** What the computer reported on completion. */
  result: string | null;
  createdAt: Time;
  decidedAt: Time | null;
  completedAt: Time | null;
}

export function getAssistantMessagesPath(userId: string): string {
  return `${getUserPath(userId)}/assistantMessages`;
}

export function getAssistantTasksPath(userId: string): string {
  return `${getUserPath(userId)}/assistantTasks`;
}
