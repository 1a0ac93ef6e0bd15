import { inboxActions } from '../../../contracts/inbox/actions';
import { runAction } from '../../../functions/src/actions/runAction';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { conversationId, sendCustomerMessage } from '../../support/backend/inbox';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

const messageId = 'message-1';
let shop: TestShop;
let otherShop: TestShop;

beforeAll(async () => {
  [shop, otherShop] = await Promise.all([createTestShop(), createTestShop()]);
  await sendCustomerMessage(shop, {
    messageId,
    image: { contentType: 'image/png', base64: 'AAAA' },
  });
});

it.each(Object.keys(inboxActions))(
  '%s answers not_found to the owner of another business',
  async action => {
    const input = {
      businessId: shop.businessId,
      conversationId,
      messageId,
      assigneeId: otherShop.owner.id,
      text: 'Hello',
      contentType: 'image/png',
      byteCount: 3,
    };

    await expectRefusal(
      runAction(
        shop.context,
        'handleInboxAction',
        { userId: otherShop.owner.id, signedInAtMs: 0 },
        { action, input },
      ),
      { code: 'not_found' },
    );
  },
);

it('refuses a conversationId that is a path', async () => {
  const path = `../../${shop.businessId}/conversations/${conversationId}`;

  await expectRefusal(
    otherShop.callAction(otherShop.owner, 'takeOverConversation', { conversationId: path }),
    { code: 'invalid_input' },
  );
});
