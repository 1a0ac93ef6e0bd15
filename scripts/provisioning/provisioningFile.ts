import { z } from 'zod';
import { idSchema } from '../../contracts/ids';
import { upsertBusinessRoute } from '../../functions/src/account/upsertBusiness';
import { upsertMemberRoute } from '../../functions/src/account/upsertMember';
import { replaceFaqsRoute } from '../../functions/src/inbox/replaceFaqs';

const membersSchema = z
  .array(upsertMemberRoute.schema.strict())
  .refine(members => members.some(({ role }) => role === 'owner'), 'Expected at least one owner')
  .superRefine((members, context) => {
    for (const field of ['memberId', 'email'] as const) {
      members.forEach((member, index) => {
        const firstIndex = members.findIndex(other => other[field] === member[field]);
        if (firstIndex < index) {
          const message = `Duplicate of members[${firstIndex}].${field}`;
          context.addIssue({ code: 'custom', path: [index, field], message });
        }
      });
    }
  });

/** The routes ignore unknown fields. A file rejects them, because they are usually misspellings. */
const provisioningFileSchema = z.strictObject({
  businessId: idSchema,
  business: upsertBusinessRoute.schema.strict(),
  members: membersSchema,
  faqs: replaceFaqsRoute.schema.shape.faqs.optional(),
});

export type ProvisioningFile = z.output<typeof provisioningFileSchema>;

function parseJson(content: string): unknown {
  try {
    // Windows editors start a UTF-8 file with a byte order mark, which JSON.parse rejects.
    return JSON.parse(content.replace(/^\uFEFF/, ''));
  } catch (error) {
    throw new Error(`The file is not valid JSON: ${(error as SyntaxError).message}`);
  }
}

/** Returns the validated file, or throws an error that names the path of every invalid value. */
export function parseProvisioningFile(content: string): ProvisioningFile {
  const result = provisioningFileSchema.safeParse(parseJson(content));
  if (!result.success) {
    throw new Error(`The file is invalid, so nothing was sent:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
