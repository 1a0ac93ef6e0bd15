import { AccessibilityInfo } from 'react-native';

const announceForAccessibility = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announceForAccessibility.mockClear());

/** Returns the texts that the current test has announced to screen readers, oldest first. */
export function listAnnouncements(): string[] {
  return announceForAccessibility.mock.calls.map(([text]) => text);
}
