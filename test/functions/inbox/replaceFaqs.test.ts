import { listData } from '../../../functions/src/database/documents';
import { getFaqs } from '../../../functions/src/inbox/collections';
import { HOURS_FAQ } from '../../support/backend/inbox';
import { createTestShop } from '../../support/backend/testShop';

it('replaces the whole list', async () => {
  const shop = await createTestShop();
  const parkingFaq = { id: 'parking', question: 'Can I park?', answer: 'Yes.' };
  await shop.callPlatformOrThrow('faqs.replace', { faqs: [HOURS_FAQ, parkingFaq] });
  const faqs = [{ ...parkingFaq, answer: 'No.' }];

  await shop.callPlatform('faqs.replace', { faqs });

  expect(listData(await getFaqs(shop.context).get())).toEqual(faqs);
});

it('answers 400 to a duplicate id', async () => {
  const shop = await createTestShop();

  const response = await shop.callPlatform('faqs.replace', { faqs: [HOURS_FAQ, HOURS_FAQ] });

  expect(response).toMatchObject({
    status: 400,
    body: { error: { issues: [{ message: 'Expected unique ids' }] } },
  });
});
