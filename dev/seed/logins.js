// Test logins. They exist only in the development database and the in-memory server.

export const ORGANISATION_NAME = 'Floornote Demo';

/** Has a week of assignments. */
export const INSPECTOR_LOGIN = {
  email: 'inspector@example.com',
  password: 'floornote-demo',
  displayName: 'Demo Inspector',
};

/** Has no assignments. */
export const NEW_INSPECTOR_LOGIN = {
  email: 'new.inspector@example.com',
  password: 'floornote-demo',
  displayName: 'New Inspector',
};

export const LOGINS = [INSPECTOR_LOGIN, NEW_INSPECTOR_LOGIN];
