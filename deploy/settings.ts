import * as v from 'valibot';

const MIN_SECRET_LENGTH = 32;
/** The job queues and the realtime hub each hold a connection. */
const MIN_POOL_SIZE = 8;

const textSchema = v.string();
const emailSchema = v.pipe(
  v.string(),
  v.toLowerCase(),
  v.rfcEmail('must hold only email addresses'),
);
const listSchema = v.pipe(
  v.string(),
  v.transform(text => text.split(/[\s,]+/).filter(Boolean)),
);

function createUrlSchema(...protocols: string[]) {
  return v.pipe(
    v.string(),
    v.check(
      text =>
        URL.canParse(text) &&
        protocols.some(protocol => text.startsWith(protocol)),
      `must be a URL that starts with ${protocols.join(' or ')}`,
    ),
  );
}

function createIntegerSchema(min: number, max: number) {
  return v.pipe(
    v.string(),
    v.transform(Number),
    v.check(
      value => Number.isInteger(value) && value >= min && value <= max,
      `must be an integer from ${min} to ${max}`,
    ),
  );
}

function createChoiceSchema<const Choice extends string>(...choices: Choice[]) {
  return v.picklist(choices, `must be one of ${choices.join(', ')}`);
}

const portSchema = createIntegerSchema(0, 65_535);
const originSchema = v.pipe(
  createUrlSchema('https://', 'http://'),
  v.regex(/^\w+:\/\/[^/?#]+\/*$/, 'must have no path'),
  v.transform(url => new URL(url).origin),
);
const proxySchema = v.pipe(
  v.string(),
  v.check(
    range => v.IP_REGEX.test(range.replace(/\/\d{1,3}$/, '')),
    'must hold only IP addresses or CIDR ranges',
  ),
);

const commonEntries = {
  DATABASE_URL: createUrlSchema('postgres://', 'postgresql://'),
  PUBLIC_URL: originSchema,
  SERVER_SECRET: v.pipe(
    v.string(),
    v.minLength(
      MIN_SECRET_LENGTH,
      `must have at least ${MIN_SECRET_LENGTH} characters`,
    ),
  ),
  SMTP_URL: createUrlSchema('smtp://', 'smtps://'),
  MAIL_FROM: emailSchema,
  CONTACT_EMAIL: emailSchema,
  MODERATOR_EMAILS: v.pipe(listSchema, v.array(emailSchema)),
  SERVER_ROLE: v.optional(createChoiceSchema('all', 'api', 'jobs'), 'all'),
  HOST: v.optional(textSchema, '127.0.0.1'),
  PORT: v.optional(portSchema, '3000'),
  TRUSTED_PROXIES: v.optional(v.pipe(listSchema, v.array(proxySchema)), ''),
  METRICS_HOST: v.optional(textSchema, '127.0.0.1'),
  METRICS_PORT: v.optional(portSchema),
  DATABASE_POOL_SIZE: v.optional(createIntegerSchema(MIN_POOL_SIZE, 1000)),
  LOG_LEVEL: v.optional(
    createChoiceSchema('debug', 'info', 'warn', 'error'),
    'info',
  ),
  APP_STORE_URL: v.optional(createUrlSchema('https://')),
  PLAY_STORE_URL: v.optional(createUrlSchema('https://')),
  FFMPEG_PATH: v.optional(textSchema, 'ffmpeg'),
  FFPROBE_PATH: v.optional(textSchema, 'ffprobe'),
};

const diskSettingsSchema = v.object({
  ...commonEntries,
  MEDIA_DIR: textSchema,
});
const s3SettingsSchema = v.object({
  ...commonEntries,
  MEDIA_DIR: v.optional(v.never('must not be set together with S3_ENDPOINT')),
  S3_ENDPOINT: originSchema,
  S3_BUCKET: textSchema,
  S3_ACCESS_KEY: textSchema,
  S3_SECRET_KEY: textSchema,
  S3_REGION: v.optional(textSchema, 'us-east-1'),
});

export type Settings = v.InferOutput<
  typeof diskSettingsSchema | typeof s3SettingsSchema
>;

/** Each of `problems` is one line that starts with the name of a setting. */
export class SettingsError extends Error {
  constructor(readonly problems: string[]) {
    super(['The server cannot start:', ...problems].join('\n  '));
  }
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const name = issue.path?.[0].key;
  if (issue.input !== undefined) {
    return `${name} ${issue.message}`;
  }
  return name === 'MEDIA_DIR'
    ? 'MEDIA_DIR or S3_ENDPOINT is not set'
    : `${name} is not set`;
}

/** Treats an empty variable as unset. Throws a `SettingsError` that repeats no value. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value),
  );
  const result = v.safeParse(
    variables.S3_ENDPOINT ? s3SettingsSchema : diskSettingsSchema,
    variables,
    { abortPipeEarly: true },
  );
  if (!result.success) {
    throw new SettingsError(result.issues.map(describeIssue));
  }
  return result.output;
}
