import * as v from 'valibot';

type TranslateKey = (key: string, values?: Record<string, unknown>) => string;

/** Name under which an issue without a path is reported. */
export const ROOT_FIELD = 'form';

const MESSAGE_KEYS_BY_ISSUE_TYPE: Record<string, string> = {
  min_code_points: 'validation.common.tooShort',
  max_code_points: 'validation.common.tooLong',
  min_length: 'validation.common.tooFew',
  max_length: 'validation.common.tooMany',
  min_value: 'validation.common.tooSmall',
  max_value: 'validation.common.tooLarge',
  non_empty: 'validation.common.required',
  integer: 'validation.common.integer',
  number: 'validation.common.number',
  picklist: 'validation.common.option',
};

function getMessageKey(issue: v.BaseIssue<unknown>): string {
  if (issue.message.startsWith('validation.')) {
    return issue.message;
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return 'validation.common.required';
  }
  return MESSAGE_KEYS_BY_ISSUE_TYPE[issue.type] ?? 'validation.common.invalid';
}

/** Returns the first translated message for each field, keyed by dot path. */
export function getFieldErrors(
  issues: readonly v.BaseIssue<unknown>[],
  translateKey: TranslateKey,
): Record<string, string> {
  const fieldErrors: Record<string, string> = {};
  for (const issue of issues) {
    const fieldName = v.getDotPath(issue) ?? ROOT_FIELD;
    fieldErrors[fieldName] ??= translateKey(getMessageKey(issue), {
      limit: issue.requirement,
    });
  }
  return fieldErrors;
}
