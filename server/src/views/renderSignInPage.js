import { readFileSync } from 'node:fs';
import Handlebars from 'handlebars';

const readView = (name) => readFileSync(new URL(name, import.meta.url), 'utf8');
const renderTemplate = Handlebars.compile(readView('signIn.hbs'));
const illustration = readView('planIllustration.svg');

const minuteFormat = new Intl.NumberFormat('en', {
  style: 'unit',
  unit: 'minute',
  unitDisplay: 'long',
});

function describeProblem(problem, retryAfterSeconds) {
  const delay = minuteFormat.format(Math.max(1, Math.ceil(retryAfterSeconds / 60)));
  return {
    wrongCredentials: {
      tone: 'danger',
      text: 'Wrong email or password. Check both and try again.',
    },
    tooManyAttempts: { tone: 'warning', text: `Too many attempts. Try again in ${delay}.` },
    unavailable: {
      tone: 'warning',
      text: 'Sign-in is not available right now. Try again shortly.',
    },
  }[problem];
}

/**
 * Renders the form, or the invalid link page when `link` is undefined.
 *
 * @param {object} page
 * @param {'wrongCredentials' | 'tooManyAttempts' | 'unavailable'} [page.problem]
 */
export function renderSignInPage({ link, email, problem, retryAfterSeconds }) {
  const html = renderTemplate({
    illustration,
    link,
    email,
    alert: describeProblem(problem, retryAfterSeconds),
    isInvalid: String(problem === 'wrongCredentials'),
  });
  // Prettier removes a doctype from a Handlebars template.
  return `<!doctype html>\n${html}`;
}
