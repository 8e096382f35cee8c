import { findUserByEmail, issueSignInCode } from './auth.js';
import { escapeHtml, renderPage } from './html.js';
import { createHtmlResponse, createRedirectResponse } from './responses.js';

const LINK_PARAMETERS = ['redirect_uri', 'code_challenge', 'state'];

function isValidLink(link, redirectUris) {
  return LINK_PARAMETERS.every((name) => link[name]) && redirectUris.includes(link.redirect_uri);
}

function createInvalidLinkResponse() {
  return createHtmlResponse(renderPage('Invalid link', '<p>Sign in again from the app.</p>'), 400);
}

function renderAccountChoice(store, link) {
  const hiddenInputs = LINK_PARAMETERS.map(
    (name) => `<input type="hidden" name="${name}" value="${escapeHtml(link[name])}">`,
  );
  const buttons = [...store.users.values()]
    .filter((user) => !user.isErased)
    .map(({ email }) => escapeHtml(email))
    .map((email) => `<button name="email" value="${email}">Continue as ${email}</button>`);
  return renderPage(
    'Sign in to Floornote',
    `<p>The in-memory server asks for no password.</p>
     <form method="post">${[...hiddenInputs, ...buttons].join('')}</form>`,
  );
}

export function getSignInPage({ store, query, redirectUris }) {
  if (!isValidLink(query, redirectUris)) return createInvalidLinkResponse();
  return createHtmlResponse(renderAccountChoice(store, query));
}

export function submitSignInForm({ store, body: form, redirectUris }) {
  if (!isValidLink(form, redirectUris)) return createInvalidLinkResponse();
  const user = findUserByEmail(store, form.email ?? '');
  if (!user) return createHtmlResponse(renderAccountChoice(store, form), 401);

  const code = issueSignInCode(store, user, form.code_challenge);
  const parameters = new URLSearchParams({ code, state: form.state });
  return createRedirectResponse(`${form.redirect_uri}?${parameters}`);
}
