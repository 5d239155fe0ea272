import {
  EMPTY_POST_DRAFT,
  publishablePostSchema,
  toPostInput,
  type PostDraft,
} from '../../src/utils/community/postDraft';

function buildDraft(overrides: Partial<PostDraft>): PostDraft {
  return { ...EMPTY_POST_DRAFT, title: 'A valid title', ...overrides };
}

function buildPollFields(...texts: string[]): Partial<PostDraft> {
  return { type: 'poll', options: texts.map(text => ({ text })) };
}

function listIssues(overrides: Partial<PostDraft>): string[] {
  const issues = publishablePostSchema.safeParse(buildDraft(overrides)).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

describe('publishablePostSchema', () => {
  it.each([
    ['a title of 5 characters', { title: 'Deal!' }],
    ['a title of 140 emoji', { title: '🔥'.repeat(140) }],
    ['a body of 4,000 emoji between spaces', { body: ` ${'🔥'.repeat(4000)}\n` }],
    ['an http link', { link: 'http://example.com' }],
    ['a link with an upper-case scheme between spaces', { link: ' HTTPS://example.com/a?b=c ' }],
    ['6 options', buildPollFields('a', 'b', 'c', 'd', 'e', 'f')],
    ['an option of 60 emoji', buildPollFields('🔥'.repeat(60), 'b')],
    ['a blank option beside 2 others', buildPollFields('a', ' ', 'b')],
    ['a poll whose unused link is invalid', { ...buildPollFields('a', 'b'), link: 'x' }],
  ])('accepts %s', (_name, overrides) => {
    expect(listIssues(overrides)).toEqual([]);
  });

  it.each([
    [
      'a title of 4 characters between spaces',
      { title: '  Deal  ' },
      'title: At least 5 characters',
    ],
    ['a title of 4 emoji', { title: '🔥'.repeat(4) }, 'title: At least 5 characters'],
    ['a title of 141 characters', { title: 'a'.repeat(141) }, 'title: At most 140 characters'],
    ['a body of 4,001 characters', { body: 'a'.repeat(4001) }, 'body: At most 4,000 characters'],
    [
      'a link without a scheme',
      { link: 'example.com' },
      'link: Link must start with http:// or https://',
    ],
    [
      'an ftp link',
      { link: 'ftp://example.com' },
      'link: Link must start with http:// or https://',
    ],
    ['a link with a space', { link: 'https://example.com/a b' }, "link: Link can't contain spaces"],
    [
      'an oversized link',
      { link: `https://example.com/${'a'.repeat(2000)}` },
      'link: At most 2,000 characters',
    ],
    ['1 option', buildPollFields('a', ''), 'options.1.text: At least 2 options'],
    ['7 options', buildPollFields(...'abcdefg'), 'options.6.text: At most 6 options'],
    [
      'an option of 61 characters',
      buildPollFields('a'.repeat(61), 'b'),
      'options.0.text: At most 60 characters',
    ],
    [
      'options that differ in case and spaces',
      buildPollFields('No way', ' no  WAY'),
      'options.1.text: Options must be different',
    ],
    [
      'options that differ in Unicode form',
      buildPollFields('Le\u00e3o', 'Lea\u0303o'),
      'options.1.text: Options must be different',
    ],
  ])('rejects %s', (_name, overrides, expected) => {
    expect(listIssues(overrides)).toEqual([expected]);
  });
});

describe('toPostInput', () => {
  it('omits the story fields and blank options of a poll', () => {
    const draft = buildDraft({ ...buildPollFields(' Yes ', '', 'No'), body: 'Unused' });

    expect(toPostInput('id', draft)).toEqual({
      id: 'id',
      type: 'poll',
      title: 'A valid title',
      topicIds: [],
      options: ['Yes', 'No'],
    });
  });

  it('omits the options and blank fields of a story', () => {
    const draft = buildDraft({ options: [{ text: 'Unused' }], body: ' ' });

    expect(toPostInput('id', draft)).toEqual({
      id: 'id',
      type: 'story',
      title: 'A valid title',
      topicIds: [],
    });
  });
});
