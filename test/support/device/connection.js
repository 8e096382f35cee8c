import { AxiosError } from 'axios';

/** Wraps a server's transports so that they fail as on a phone that is offline. */
export function connectToServer(server, onlineState) {
  function requireNetwork(send) {
    const throwIfOffline = () => {
      if (!onlineState.get()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    };
    return async (request) => {
      throwIfOffline();
      const response = await send(request);
      throwIfOffline();
      return response;
    };
  }

  return {
    httpAdapter: requireNetwork((config) => server.httpAdapter(config)),
    upload: requireNetwork((request) => server.fileTransport.upload(request)),
    download: requireNetwork((request) => server.fileTransport.download(request)),
    authorize: requireNetwork((email) => server.authorize(email)),
  };
}
