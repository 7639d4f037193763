import * as v from 'valibot';

const createUrlSchema = protocols =>
  v.pipe(
    v.string(),
    v.check(
      value => protocols.includes(URL.parse(value)?.protocol),
      `must be a URL that starts with ${protocols.join('// or ')}//`,
    ),
  );

const createIntegerSchema = ({min, max, defaultValue}) => {
  const message = `must be an integer from ${min} to ${max}`;
  return v.pipe(
    v.optional(v.string(), String(defaultValue)),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
};

const serverSchema = v.object(
  {
    DATABASE_URL: createUrlSchema(['postgres:', 'postgresql:']),
    SMTP_URL: createUrlSchema(['smtp:', 'smtps:']),
    MAIL_FROM: v.pipe(v.string(), v.regex(/^.*\S@\S.*$/, 'must contain an email address')),
    AUTH_CODE_SECRET: v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters')),
    PORT: createIntegerSchema({min: 0, max: 65535, defaultValue: 3000}),
    HOST: v.pipe(v.optional(v.string(), '127.0.0.1'), v.nonEmpty('must not be empty')),
    TRUST_PROXY_HOPS: createIntegerSchema({min: 0, max: 10, defaultValue: 0}),
    AUTH_REQUESTS_PER_IP_PER_HOUR: createIntegerSchema({min: 1, max: 1e9, defaultValue: 100}),
  },
  'is required',
);

const migrationSchema = v.pick(serverSchema, ['DATABASE_URL']);

// A ValiError carries its input, so an uncaught one would print the secrets in the environment.
const parseEnvironment = (schema, environment) => {
  const {success, output, issues} = v.safeParse(schema, environment);
  if (!success) {
    const messages = issues.map(issue => `${v.getDotPath(issue)} ${issue.message}`);
    throw new Error(`Invalid configuration: ${messages.join('; ')}`);
  }
  return output;
};

export const parseDatabaseUrl = environment =>
  parseEnvironment(migrationSchema, environment).DATABASE_URL;

export const parseConfig = environment => {
  const variables = parseEnvironment(serverSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    authCodeSecret: variables.AUTH_CODE_SECRET,
    port: variables.PORT,
    host: variables.HOST,
    trustProxyHops: variables.TRUST_PROXY_HOPS,
    authRequestsPerIpPerHour: variables.AUTH_REQUESTS_PER_IP_PER_HOUR,
  };
};
