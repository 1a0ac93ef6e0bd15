import { BOOKING_TOPICS } from './bookingTopics';
import { ORDERING_TOPICS } from './orderingTopics';
import { PAYMENT_TOPICS } from './paymentTopics';
import { PRODUCT_TOPICS } from './productTopics';
import type { Topic } from './topic';
import { UNANSWERABLE_TOPICS } from './unanswerableTopics';
import { VISIT_TOPICS } from './visitTopics';

export const ALL_TOPICS: readonly Topic[] = [
  ...VISIT_TOPICS,
  ...BOOKING_TOPICS,
  ...PAYMENT_TOPICS,
  ...ORDERING_TOPICS,
  ...PRODUCT_TOPICS,
  ...UNANSWERABLE_TOPICS,
];
