import * as v from 'valibot';
import { languages, type Language, type Localized } from '../language.ts';
import { fieldMessages } from '../messages/fields.ts';

type Issue = v.BaseIssue<unknown>;

const languageOf = (issue: Issue) => languages.find((each) => each === issue.lang) ?? 'en';

/** A check's own message, in the language that the input is being validated in. */
export const say = (text: Localized) => (issue: Issue) => text[languageOf(issue)];

// Never quotes the input, which may be a card number.
function describe(issue: Issue): Localized {
  if (issue.input === undefined || issue.input === null) return fieldMessages.required;
  switch (issue.type) {
    case 'min_value':
    case 'min_length':
      return fieldMessages.atLeast(String(issue.requirement));
    case 'max_value':
    case 'max_length':
      return fieldMessages.atMost(String(issue.requirement));
    case 'integer':
      return fieldMessages.wholeNumber;
    default:
      return issue.kind === 'schema' && issue.expected
        ? fieldMessages.expected(issue.expected)
        : fieldMessages.invalid;
  }
}

/** The settings with which both forms and the server validate. */
export const validationIn = (language: Language) => ({
  lang: language,
  abortPipeEarly: true,
  message: (issue: Issue) => describe(issue)[language],
});

export const messagesByField = (issues: readonly Issue[]): Record<string, string> =>
  Object.fromEntries(issues.map((issue) => [v.getDotPath(issue) ?? 'body', issue.message]));
