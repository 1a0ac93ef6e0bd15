export interface OutgoingEvent {
  /** Unique in the business and identical in every attempt, so that the platform can discard a duplicate. */
  id: string;
  type: string;
  businessId: string;
  data: object;
}

export interface PlatformGateway {
  /** Rejects unless the platform has accepted the event. */
  sendEvent(event: OutgoingEvent): Promise<void>;
}
