import type { WebhookEndpoint } from '../../functions/src/adapters/signedWebhook';
import { callPlatform, checkPlatformHealth } from './platformClient';
import type { ProvisioningFile } from './provisioningFile';

function listRequests({ businessId, business, members, faqs }: ProvisioningFile) {
  return [
    { label: `business ${businessId}`, type: 'business.upsert', data: business },
    ...members.map(data => ({ label: `member ${data.memberId}`, type: 'member.upsert', data })),
    ...(faqs ? [{ label: `FAQs (${faqs.length})`, type: 'faqs.replace', data: { faqs } }] : []),
  ];
}

/** Sends the file's content in order and stops at the first failure. Every route is idempotent. */
export async function provisionBusiness(
  endpoint: WebhookEndpoint,
  file: ProvisioningFile,
  reportProgress: (message: string) => void,
): Promise<void> {
  await checkPlatformHealth(endpoint);
  for (const { label, type, data } of listRequests(file)) {
    await callPlatform(endpoint, { type, businessId: file.businessId, data }).catch(error => {
      throw new Error(
        `Saving ${label} failed. ${error.message}\nCorrect the cause and run the command again.`,
      );
    });
    reportProgress(`Saved ${label}`);
  }
}
