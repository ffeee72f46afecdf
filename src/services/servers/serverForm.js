import { object, string } from 'yup';
import { DEFAULT_PROXY_HEADERS } from '../../api/authHeaders';
import {
  findAddressError,
  getHostedAddress,
  listBaseUrls,
  parseHostedInstance,
  parseTypedUrl,
} from './serverAddress';
import {
  findTeslaMateAddressError,
  parseTeslaMateAddress,
} from './teslaMateAddress';

const MAX_NAME_LENGTH = 40;
const MAX_FIELD_LENGTH = 8000;
const HEADER_NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]*$/;
const HEADER_VALUE_PATTERN = /^[\x20-\x7e]*$/;

/** The form fields of each auth method, in display order. */
export const CREDENTIAL_FIELDS = {
  none: [],
  basic: ['username', 'secret'],
  accessProxy: ['clientId', 'secret', 'clientIdHeader', 'secretHeader'],
  bearer: ['secret'],
  header: ['headerName', 'secret'],
};

const getMessageKey = name => `servers.validation.${name}`;

const getAuthMethod = values =>
  values.kind === 'hosted' ? 'basic' : values.authMethod;

export function getFormUrl({ kind, instance, url }) {
  return parseTypedUrl(
    kind === 'hosted' ? getHostedAddress(parseHostedInstance(instance)) : url,
  );
}

/** A saved secret is reused only for the origin and method it was entered for. */
export function canKeepSecret(values, { server, credential }) {
  return (
    Boolean(credential) &&
    server.authMethod === getAuthMethod(values) &&
    server.origin === getFormUrl(values)?.origin
  );
}

const optionalText = string()
  .trim()
  .max(MAX_FIELD_LENGTH, getMessageKey('tooLong'));
const requiredText = optionalText.required(getMessageKey('required'));
const headerName = requiredText
  .transform(name => name.replace(/:$/, ''))
  .matches(HEADER_NAME_PATTERN, getMessageKey('headerName'));

/** Applies `schema` only while the form shows a field of `authMethod`. */
function validateForMethod(authMethod, schema) {
  return string().when(['kind', 'authMethod'], ([kind, method], ignored) =>
    kind === 'selfHosted' && method === authMethod ? schema : ignored,
  );
}

/** Returns a yup test that fails with the message key from `findError(text)`. */
function createAddressTest(findError) {
  return (text, context) => {
    const errorKey = text && text.length <= MAX_FIELD_LENGTH && findError(text);
    return (
      !errorKey || context.createError({ message: getMessageKey(errorKey) })
    );
  };
}

/** Validate with the context `{ server, credential }` of the server being edited. */
export const serverSchema = object({
  name: requiredText.test(
    'length',
    getMessageKey('nameLength'),
    name => [...name].length <= MAX_NAME_LENGTH,
  ),
  kind: string(),
  authMethod: string(),
  url: string().when('kind', {
    is: 'selfHosted',
    then: () =>
      requiredText.test('address', createAddressTest(findAddressError)),
  }),
  teslaMateUrl: optionalText.test(
    'address',
    createAddressTest(findTeslaMateAddressError),
  ),
  instance: string().when('kind', {
    is: 'hosted',
    then: () =>
      requiredText.test(
        'instance',
        getMessageKey('instance'),
        text => !text || parseHostedInstance(text) !== null,
      ),
  }),
  username: validateForMethod(
    'basic',
    requiredText.matches(/^[^:]*$/, getMessageKey('usernameColon')),
  ),
  clientId: validateForMethod(
    'accessProxy',
    requiredText.matches(HEADER_VALUE_PATTERN, getMessageKey('headerValue')),
  ),
  clientIdHeader: validateForMethod('accessProxy', headerName),
  secretHeader: validateForMethod('accessProxy', headerName),
  headerName: validateForMethod('header', headerName),
  secret: string()
    .max(MAX_FIELD_LENGTH, getMessageKey('tooLong'))
    .when(['kind', 'authMethod'], {
      // A password can contain any character, spaces included. A token cannot.
      is: (kind, method) =>
        kind === 'hosted' || !['none', 'basic'].includes(method),
      then: schema =>
        schema
          .trim()
          .matches(HEADER_VALUE_PATTERN, getMessageKey('headerValue')),
    })
    .test(
      'required',
      getMessageKey('required'),
      (secret, { parent, options }) =>
        secret !== '' ||
        getAuthMethod(parent) === 'none' ||
        canKeepSecret(parent, options.context),
    ),
});

/** The secret is never put back into the form; an empty field keeps it. */
export function buildFormValues({ server, credential }) {
  const isHosted = server?.kind === 'hosted';
  return {
    name: server?.name ?? '',
    kind: server?.kind ?? 'selfHosted',
    url: server?.baseUrl ?? '',
    teslaMateUrl: server?.teslaMateUrl ?? '',
    instance: isHosted ? parseHostedInstance(server.baseUrl) : '',
    authMethod: server?.authMethod ?? 'none',
    username: '',
    clientId: '',
    headerName: '',
    ...DEFAULT_PROXY_HEADERS,
    ...credential,
    secret: '',
  };
}

/** Turns validated form `values` into what testConnection and saveServer take. */
export function buildServerDraft(values, saved) {
  const url = getFormUrl(values);
  const authMethod = getAuthMethod(values);
  const secret =
    authMethod === 'bearer'
      ? values.secret.replace(/^bearer\s+/i, '')
      : values.secret;
  const fields = {
    ...values,
    username:
      values.kind === 'hosted'
        ? parseHostedInstance(values.instance)
        : values.username,
    secret: secret || saved.credential?.secret,
  };
  const baseUrls = listBaseUrls(url);
  return {
    name: values.name,
    kind: values.kind,
    authMethod,
    origin: url.origin,
    host: url.host,
    teslaMateUrl: parseTeslaMateAddress(values.teslaMateUrl),
    // An unchanged address keeps the reading that was confirmed when it was saved.
    baseUrls:
      baseUrls.at(-1) === saved.server?.baseUrl
        ? [saved.server.baseUrl]
        : baseUrls,
    credential: Object.fromEntries(
      CREDENTIAL_FIELDS[authMethod].map(name => [name, fields[name]]),
    ),
  };
}
