import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { PLATFORM_API_SECRET, PLATFORM_WEBHOOK_SECRET } from '../../../dev/environment';
import { getBusinesses, getUsers } from '../../../functions/src/account/collections';
import { listData } from '../../../functions/src/database/documents';
import type { Dependencies } from '../../../functions/src/dependencies';
import { getFaqs } from '../../../functions/src/inbox/collections';
import { handlePlatformRequest } from '../../../functions/src/platform/handlePlatformRequest';
import example from '../../../scripts/provisioning/business.example.json';
import { provisionBusiness } from '../../../scripts/provisioning/provisionBusiness';
import {
  parseProvisioningFile,
  type ProvisioningFile,
} from '../../../scripts/provisioning/provisioningFile';
import { auth, firestore } from '../../support/backend/adminApp';
import { createFakes } from '../../support/backend/fakes';
import { setUpLoopbackServer } from '../../support/backend/loopbackServer';

let dependencies: Dependencies;
beforeAll(() => {
  dependencies = { ...createFakes(), auth, firestore, platformApiSecret: PLATFORM_API_SECRET };
});

const getServerUrl = setUpLoopbackServer(async (request, response) => {
  const { method = '', headers, url } = request;
  const { status, body } =
    url === '/platformApi'
      ? await handlePlatformRequest(dependencies, {
          method,
          headers,
          rawBody: await buffer(request),
        })
      : { status: 404, body: {} };
  response.writeHead(status).end(JSON.stringify(body));
});

/** Returns the example file with ids and e-mail addresses that no other test uses. */
function createFile(): ProvisioningFile {
  const businessId = randomUUID();
  const members = example.members.map(member => ({
    ...member,
    memberId: `${businessId}-${member.role}`,
    email: `${businessId}-${member.email}`,
  }));
  return parseProvisioningFile(JSON.stringify({ ...example, businessId, members }));
}

function runProvisioning(
  file: ProvisioningFile,
  { path = '/platformApi', secret = PLATFORM_API_SECRET } = {},
) {
  return provisionBusiness({ url: getServerUrl() + path, secret }, file, () => {});
}

async function readBusiness({ businessId }: ProvisioningFile) {
  return {
    business: (await getBusinesses(dependencies).doc(businessId).get()).data(),
    members: listData(await getUsers(dependencies).where('businessId', '==', businessId).get()),
    faqs: listData(await getFaqs({ ...dependencies, businessId }).get()),
  };
}

it('creates the business, its members and its FAQs', async () => {
  const file = createFile();

  await runProvisioning(file);

  const { business, members, faqs } = await readBusiness(file);
  expect(business).toMatchObject(example.business);
  expect(members.map(member => member.role)).toEqual(['manager', 'owner', 'staff']);
  expect(faqs).toEqual(expect.arrayContaining(example.faqs));
});

it('changes nothing on a second run', async () => {
  const file = createFile();
  await runProvisioning(file);
  const dataBefore = await readBusiness(file);

  await runProvisioning(file);

  expect(await readBusiness(file)).toEqual(dataBefore);
});

it('keeps the stored FAQs when the file has no faqs field', async () => {
  const file = createFile();
  await runProvisioning(file);

  await runProvisioning({ ...file, faqs: undefined });

  expect((await readBusiness(file)).faqs).toHaveLength(example.faqs.length);
});

it('names the member that the API refuses, and the cause', async () => {
  const file = createFile();
  await auth.createUser({ email: file.members[1]?.email });

  await expect(runProvisioning(file)).rejects.toThrow(/member .*-manager failed.*email_in_use/);
});

it('reports a wrong secret', async () => {
  await expect(runProvisioning(createFile(), { secret: PLATFORM_WEBHOOK_SECRET })).rejects.toThrow(
    'verification_failed',
  );
});

it('reports a URL that is not the platform API', async () => {
  await expect(runProvisioning(createFile(), { path: '/other' })).rejects.toThrow(
    /PLATFORM_API_URL .* status 404/,
  );
});
