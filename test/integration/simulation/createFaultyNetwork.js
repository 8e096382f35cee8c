import { AxiosError, CanceledError } from 'axios';
import { pickTarget } from './schedules.js';

// Makes nearly every pull span several pages.
const PAGE_SIZE = 3;

function createProblemResponse(status, code) {
  const body = JSON.stringify({ title: code, status, code, detail: 'Injected fault' });
  return { status, headers: {}, data: body, body };
}

/**
 * One phone's connection to `server`. Each request waits until the schedule moves it, one hop at a
 * time. A request that the phone has abandoned can still reach the server later.
 */
export function createFaultyNetwork(server) {
  const inTransit = new Set();
  const lateRequests = new Set();

  function abandon(message) {
    if (inTransit.delete(message) && !message.response) lateRequests.add(message);
  }

  function intercept(send) {
    return ({ signal, ...request }) =>
      new Promise((resolve, reject) => {
        const message = { send: () => send(request), resolve, reject };
        inTransit.add(message);
        signal?.addEventListener('abort', () => {
          abandon(message);
          reject(new CanceledError());
        });
      });
  }

  async function moveOneHop(message) {
    if (!message.response) {
      message.response = await message.send();
      if (message.response.status >= 500) {
        throw new Error(`The server answered ${message.response.status}: ${message.response.data}`);
      }
      return;
    }
    inTransit.delete(message);
    message.resolve(message.response);
  }

  async function applyFault(message, fault) {
    if (fault === 'droppedResponse' && !message.response) await moveOneHop(message);
    if (fault === 'timeout') abandon(message);
    inTransit.delete(message);
    if (fault === 'serverError') message.resolve(createProblemResponse(500, 'internal_error'));
    else if (fault === 'unauthorized')
      message.resolve(createProblemResponse(401, 'unauthenticated'));
    else if (fault === 'timeout') message.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT));
    else message.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
  }

  async function deliverLateRequest(index) {
    const message = pickTarget([...lateRequests], index);
    if (lateRequests.delete(message)) await moveOneHop(message);
  }

  const sendApiRequest = intercept((config) =>
    server.httpAdapter(
      config.params ? { ...config, params: { ...config.params, pageSize: PAGE_SIZE } } : config,
    ),
  );

  return {
    transports: {
      httpAdapter: (config) =>
        config.url === '/auth/session' ? server.httpAdapter(config) : sendApiRequest(config),
      fileTransport: {
        upload: intercept(server.fileTransport.upload),
        download: intercept(server.fileTransport.download),
      },
    },
    pickMessage: (index) => pickTarget([...inTransit], index),
    moveOneHop,
    applyFault,
    deliverLateRequest,
    countLateRequests: () => lateRequests.size,
  };
}
