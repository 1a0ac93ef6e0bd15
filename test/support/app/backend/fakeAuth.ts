import { AppError } from '../../../../contracts/errors';

export const PASSWORD = 'correct-password';

export function getEmail(userId: string): string {
  return `${userId}@example.com`;
}

/** Accepts `getEmail(userId)` with PASSWORD for any user id. */
export function createFakeAuth() {
  const listeners = new Set<(userId: string | null) => void>();
  let currentUserId: string | null = null;

  function setUserId(userId: string | null) {
    currentUserId = userId;
    [...listeners].forEach(listener => listener(userId));
  }

  return {
    setUserId,
    getUserId: () => currentUserId,
    signIn: jest.fn(async (email: string, password: string) => {
      if (password !== PASSWORD) {
        throw new AppError({ code: 'wrong_credentials' });
      }
      const userId = email.replace('@example.com', '');
      setUserId(userId);
      return userId;
    }),
    async confirmPassword(password: string) {
      if (password !== PASSWORD) {
        throw new AppError({ code: 'wrong_credentials' });
      }
    },
    signOut: async () => setUserId(null),
    sendPasswordReset: jest.fn(async (_email: string) => {}),
    watchUserId(listener: (userId: string | null) => void) {
      listeners.add(listener);
      void Promise.resolve().then(() => listeners.has(listener) && listener(currentUserId));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
