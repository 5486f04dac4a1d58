import { toStorageError } from './toStorageError';

it.each([
  ['Error code 13: database or disk is full', 'diskFull'],
  ['Error code \r: database or disk is full', 'diskFull'],
  ['Error code 10: disk I/O error', 'diskFull'],
  ['QuotaExceededError: No space available for this operation', 'diskFull'],
  ['Error code 11: database disk image is malformed', 'damaged'],
  ['Error code 26: file is not a database', 'damaged'],
  ['NoModificationAllowedError: Access Handles cannot be created', 'openElsewhere'],
  ['Error: Invalid VFS state', 'openElsewhere'],
  ['near "가나상사": syntax error', 'other'],
])('reads %j as %s, and passes none of its words on', (message, fault) => {
  expect(toStorageError(new Error(message))).toMatchObject({ fault, message: fault });
});
