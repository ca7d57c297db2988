import { findMentionQuery, insertMention } from './mentionQuery';

test.each([
  ['', '@', ''],
  ['Ask @Ravi ', 'Ask @Ravi K', 'Ravi K'],
  ['@ check this', '@सी check this', 'सी'],
  ['a@', 'a@b', undefined],
])('editing "%s" into "%s" searches for "%s"', (previousText, text, expectedName) => {
  expect(findMentionQuery(previousText, text)?.typedName).toBe(expectedName);
});

test('inserting a mention keeps the text after it', () => {
  expect(insertMention('Ask @Su about it', { start: 4, end: 7, typedName: 'Su' }, 'Suresh Pal')).toBe(
    'Ask @Suresh Pal about it',
  );
});
