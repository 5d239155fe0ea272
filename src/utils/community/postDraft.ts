import { z } from 'zod';
import type { PostInput, Topic } from '../../api';
import { countCodePoints } from '../text';
import { isWebUrl } from '../urls';

const MIN_TITLE_LENGTH = 5;
export const MAX_TITLE_LENGTH = 140;
export const MAX_BODY_LENGTH = 4000;
const MAX_LINK_LENGTH = 2000;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;
export const MAX_OPTION_LENGTH = 60;
export const MAX_TOPIC_COUNT = 5;

/** The shape of the Compose form. It holds the fields of both types, so switching loses no text. */
export const postDraftSchema = z.object({
  type: z.enum(['story', 'poll']),
  title: z.string(),
  body: z.string(),
  link: z.string(),
  options: z.array(z.object({ text: z.string() })),
  topics: z.array(z.custom<Topic>()),
});

export type PostDraft = z.infer<typeof postDraftSchema>;

export const EMPTY_POST_DRAFT: PostDraft = {
  type: 'story',
  title: '',
  body: '',
  link: '',
  options: [{ text: '' }, { text: '' }],
  topics: [],
};

type ReportIssue = (path: (string | number)[], message: string) => void;

function validateTitle({ title }: PostDraft, reportIssue: ReportIssue) {
  const titleLength = countCodePoints(title.trim());
  if (titleLength < MIN_TITLE_LENGTH) {
    reportIssue(['title'], 'At least 5 characters');
  } else if (titleLength > MAX_TITLE_LENGTH) {
    reportIssue(['title'], 'At most 140 characters');
  }
}

function validateBody({ body }: PostDraft, reportIssue: ReportIssue) {
  if (countCodePoints(body.trim()) > MAX_BODY_LENGTH) {
    reportIssue(['body'], 'At most 4,000 characters');
  }
}

function validateLink({ link }: PostDraft, reportIssue: ReportIssue) {
  const url = link.trim();
  if (url !== '' && !isWebUrl(url)) {
    reportIssue(['link'], 'Link must start with http:// or https://');
  } else if (/\s/.test(url)) {
    reportIssue(['link'], "Link can't contain spaces");
  } else if (countCodePoints(url) > MAX_LINK_LENGTH) {
    reportIssue(['link'], 'At most 2,000 characters');
  }
}

/** Each issue is reported on the option that the member has to change. Blank options are ignored. */
function validateOptions({ options }: PostDraft, reportIssue: ReportIssue) {
  const keys = options.map(({ text }) =>
    text.trim().replace(/\s+/g, ' ').normalize('NFC').toLowerCase(),
  );
  const reportOptionIssue = (index: number, message: string) =>
    reportIssue(['options', index, 'text'], message);

  keys.forEach((key, index) => {
    if (countCodePoints(options[index].text.trim()) > MAX_OPTION_LENGTH) {
      reportOptionIssue(index, 'At most 60 characters');
    } else if (key !== '' && keys.indexOf(key) < index) {
      reportOptionIssue(index, 'Options must be different');
    }
  });

  const filledCount = keys.filter(key => key !== '').length;
  if (filledCount < MIN_OPTION_COUNT) {
    reportOptionIssue(Math.max(keys.indexOf(''), 0), 'At least 2 options');
  } else if (filledCount > MAX_OPTION_COUNT) {
    reportOptionIssue(keys.length - 1, 'At most 6 options');
  }
}

/** Accepts the drafts that can be published. */
export const publishablePostSchema = postDraftSchema.superRefine((draft, context) => {
  const reportIssue: ReportIssue = (path, message) =>
    context.addIssue({ code: 'custom', path, message });

  validateTitle(draft, reportIssue);
  if (draft.type === 'story') {
    validateBody(draft, reportIssue);
    validateLink(draft, reportIssue);
  } else {
    validateOptions(draft, reportIssue);
  }
});

/** Builds the request body from the fields of the draft's selected type. */
export function toPostInput(id: string, draft: PostDraft): PostInput {
  const sharedFields = {
    id,
    type: draft.type,
    title: draft.title.trim(),
    topicIds: draft.topics.map(topic => topic.id),
  };
  if (draft.type === 'poll') {
    const options = draft.options.map(({ text }) => text.trim()).filter(text => text !== '');
    return { ...sharedFields, options };
  }
  return {
    ...sharedFields,
    body: draft.body.trim() || undefined,
    link: draft.link.trim() || undefined,
  };
}

export function isPostDraftEmpty({ title, body, link, options, topics }: PostDraft): boolean {
  const texts = [title, body, link, ...options.map(option => option.text)];
  return topics.length === 0 && texts.every(text => text.trim() === '');
}
