import { emailSchema, parseCodeInput } from './signIn';

describe('emailSchema', () => {
  it.each([
    [' Investor@Example.COM\n', 'investor@example.com'],
    ["o'brien+squall@mail.example.com.au", "o'brien+squall@mail.example.com.au"],
  ])('normalises %j', (text, expectedEmail) => {
    expect(emailSchema.parse(text)).toBe(expectedEmail);
  });

  it.each([
    ['empty text', ''],
    ['a domain without a dot', 'investor@example'],
    ['a second header', 'investor@example.com\r\nBcc: other@example.com'],
    ['a list with a comma', 'investor@example.com,other@example.com'],
    ['a list with a semicolon', 'investor@example.com;other@example.com'],
    ['a display name', 'investor@example.com <other@example.com>'],
    ['a group', 'group:investor@example.com;'],
    ['255 characters', `${'a'.repeat(243)}@example.com`],
  ])('rejects %s', (_description, text) => {
    expect(emailSchema.safeParse(text).success).toBe(false);
  });
});

describe('parseCodeInput', () => {
  it.each([
    ['appends a typed digit', '12', '123', '123'],
    ['removes a deleted digit', '123', '12', '12'],
    ['ignores a letter', '12', '12a', '12'],
    ['ignores a seventh digit', '123456', '1234567', '123456'],
    ['removes the spaces of a pasted code', '', ' 012 345\n', '012345'],
    ['takes the code from a pasted sentence', '', 'Code 012345, valid for 10 minutes', '012345'],
    ['replaces typed digits with a pasted code', '99', '99012 345', '012345'],
  ])('%s', (_description, previousCode, text, expectedCode) => {
    expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
  });
});
