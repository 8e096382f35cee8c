import { STATUS_CODES } from 'node:http';

export class ApiError extends Error {
  constructor(status, code, detail) {
    super(detail);
    this.status = status;
    this.code = code;
  }
}

export function createJsonResponse(value, status = 200) {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(value) };
}

export function createHtmlResponse(body, status = 200) {
  return { status, headers: { 'content-type': 'text/html; charset=utf-8' }, body };
}

export function createProblemResponse({ status, code, message }) {
  return {
    status,
    headers: { 'content-type': 'application/problem+json' },
    body: JSON.stringify({ title: STATUS_CODES[status], status, code, detail: message }),
  };
}

export function createRedirectResponse(location) {
  return { status: 303, headers: { location }, body: '' };
}
