export type ForegroundReason = 'onDuty' | 'inCall' | 'recording';

/** Keeps the Android process running while any reason is active. Does nothing on iOS. */
export interface ForegroundService {
  /** Android requires the app to be in the foreground when a reason becomes active. */
  setReason(reason: ForegroundReason, isActive: boolean): Promise<void>;
}
