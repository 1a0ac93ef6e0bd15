import { getBusinessPath } from '../paths';

export const MAX_NOTICE_TITLE_LENGTH = 80;
export const MAX_NOTICE_BODY_LENGTH = 1000;
/** Bounds what every phone and till reads. */
export const MAX_ACTIVE_NOTICE_COUNT = 30;

/** Tills show a notice while it is `active`. */
export type NoticeState = 'active' | 'completed' | 'withdrawn';

export interface Notice<Time = number> {
  id: string;
  authorId: string;
  title: string;
  body: string;
  state: NoticeState;
  /** The staff at the time of posting, less those who ceased to be staff while it was active. */
  recipientIds: string[];
  /** A subset of `recipientIds`. */
  ackUserIds: string[];
  createdAt: Time;
  finishedAt: Time | null;
}

type Acknowledgements = Pick<Notice, 'recipientIds' | 'ackUserIds'>;

export function listOutstandingIds({ recipientIds, ackUserIds }: Acknowledgements): string[] {
  return recipientIds.filter(userId => !ackUserIds.includes(userId));
}

export function isAwaitingUser(notice: Notice, userId: string): boolean {
  return notice.state === 'active' && listOutstandingIds(notice).includes(userId);
}

export function getNoticesPath(businessId: string): string {
  return `${getBusinessPath(businessId)}/notices`;
}
