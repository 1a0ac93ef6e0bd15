export function getUserPath(userId: string): string {
  return `users/${userId}`;
}

export function getBusinessPath(businessId: string): string {
  return `businesses/${businessId}`;
}
