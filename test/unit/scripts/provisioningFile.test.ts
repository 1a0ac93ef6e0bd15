import fc from 'fast-check';
import example from '../../../scripts/provisioning/business.example.json';
import { parsePlatformEndpoint } from '../../../scripts/provisioning/platformClient';
import { parseProvisioningFile } from '../../../scripts/provisioning/provisioningFile';

const [owner, manager] = example.members;

function parseExampleWith(overrides: object) {
  return parseProvisioningFile(JSON.stringify({ ...example, ...overrides }));
}

describe('parseProvisioningFile', () => {
  it('accepts the example file', () => {
    expect(parseExampleWith({})).toEqual(example);
  });

  it('accepts a byte order mark', () => {
    expect(parseProvisioningFile(`\uFEFF${JSON.stringify(example)}`)).toEqual(example);
  });

  it('reports malformed JSON', () => {
    expect(() => parseProvisioningFile('{ "businessId": ')).toThrow('not valid JSON');
  });

  it('names the path of every invalid value', () => {
    const parseInvalidFile = () =>
      parseExampleWith({
        business: { ...example.business, timeZone: 'London' },
        members: [owner, { ...manager, role: 'boss' }],
        faqs: [{ id: 'dogs', question: 'Dogs?', answer: '' }],
      });

    expect(parseInvalidFile).toThrow('business.timeZone');
    expect(parseInvalidFile).toThrow('members[1].role');
    expect(parseInvalidFile).toThrow('faqs[0].answer');
  });

  it('names the cause for any JSON value in place of the business or the members', () => {
    fc.assert(
      fc.property(fc.constantFrom('business', 'members'), fc.jsonValue(), (field, value) => {
        expect(() => parseExampleWith({ [field]: value })).toThrow(`→ at ${field}`);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('rejects a misspelt field', () => {
    expect(() => parseExampleWith({ members: [{ ...owner, pasword: 'misspelt' }] })).toThrow(
      'pasword',
    );
  });

  it('rejects two members whose e-mail addresses differ only in case', () => {
    const members = [owner, { ...manager, email: owner?.email.toUpperCase() }];

    expect(() => parseExampleWith({ members })).toThrow('Duplicate of members[0].email');
  });

  it('rejects a duplicate memberId', () => {
    const members = [owner, { ...manager, memberId: owner?.memberId }];

    expect(() => parseExampleWith({ members })).toThrow('Duplicate of members[0].memberId');
  });

  it('rejects a business without an owner', () => {
    expect(() => parseExampleWith({ members: [manager] })).toThrow('at least one owner');
  });
});

describe('parsePlatformEndpoint', () => {
  it.each(['PLATFORM_API_URL', 'PLATFORM_API_SECRET'])('names %s when it is missing', name => {
    expect(() => parsePlatformEndpoint({})).toThrow(name);
  });

  it('rejects plain HTTP to a host other than loopback', () => {
    expect(() => parsePlatformEndpoint({ PLATFORM_API_URL: 'http://tillside.example' })).toThrow(
      'Expected an HTTPS URL',
    );
  });
});
