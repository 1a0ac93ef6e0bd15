import { z } from 'zod';
import { idSchema } from '../../../contracts/ids';
import { MAX_MESSAGE_LENGTH } from '../../../contracts/inbox/models';
import { definePlatformRoute } from '../platform/platformRoute';
import { getFaqs } from './collections';

const MAX_FAQ_COUNT = 200;

const faqSchema = z.object({
  id: idSchema,
  question: z.string().trim().min(1).max(500),
  answer: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
});

export const replaceFaqsRoute = definePlatformRoute({
  schema: z.object({
    faqs: z
      .array(faqSchema)
      .max(MAX_FAQ_COUNT)
      .refine(faqs => new Set(faqs.map(faq => faq.id)).size === faqs.length, 'Expected unique ids'),
  }),
  handle: ({ faqs }, context) =>
    context.firestore.runTransaction(async transaction => {
      const existingFaqs = await transaction.get(getFaqs(context));
      const obsoleteFaqs = existingFaqs.docs.filter(({ id }) => !faqs.some(faq => faq.id === id));
      obsoleteFaqs.forEach(({ ref }) => transaction.delete(ref));
      faqs.forEach(faq => transaction.set(getFaqs(context).doc(faq.id), faq));
    }),
});
