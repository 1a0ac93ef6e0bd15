import type { TestMember, TestShop } from './testShop';

/** Removes `member` through the platform API and runs the jobs that follow from it. */
export async function removeMember(shop: TestShop, member: TestMember): Promise<void> {
  await shop.callPlatformOrThrow('member.remove', { memberId: member.id });
  await shop.runDueJobs();
}
