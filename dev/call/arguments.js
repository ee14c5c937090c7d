import { checkAccount, checkField } from '@fullquiet/engine';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

const USAGE =
  'Usage: npm run -s call -- account.json [--record out.wav] [--timeout SECONDS]';

/** npm runs scripts from the project's root, not from where it was called. */
export const typedPath = path => resolve(process.env.INIT_CWD ?? '.', path);

const readJson = path => {
  const text = new TextDecoder().decode(readFileSync(path));
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the file, which holds a password.
    throw new Error(`${path} is not valid JSON. Check its quotes and commas.`);
  }
};

const readAccount = path => {
  const { account, field, error } = checkAccount(readJson(path));
  if (error) throw new Error(`${field}: ${error}`);
  return account;
};

const readSettings = ({ timeout }) => {
  if (timeout === undefined) return {};
  const { value, error } = checkField('pttTimeoutSec', timeout);
  if (error) throw new Error(`--timeout: ${error}`);
  return { timeoutSec: value };
};

export const readArguments = () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { record: { type: 'string' }, timeout: { type: 'string' } }
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  return {
    account: readAccount(typedPath(positionals[0])),
    recordPath: values.record ? typedPath(values.record) : null,
    settings: readSettings(values)
  };
};
