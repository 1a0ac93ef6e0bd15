import type { ErrorDetails } from '../../../contracts/errors';

/** Fails the test unless `action` rejects with an AppError whose details include `expectedDetails`. */
export async function expectRefusal(
  action: Promise<unknown>,
  expectedDetails: Partial<ErrorDetails>,
): Promise<void> {
  await expect(action).rejects.toMatchObject({ details: expectedDetails });
}
