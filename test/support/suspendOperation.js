import { waitFor } from '@testing-library/react-native';

/** Makes calls of `service[operationName]` do their work, but not resolve before `resume()`. */
export function suspendOperation(service, operationName) {
  const operation = service[operationName];
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const spy = jest.spyOn(service, operationName).mockImplementation(async (...parameters) => {
    const result = await operation(...parameters);
    await resumed;
    return result;
  });
  return { spy, resume, waitForCall: () => waitFor(() => expect(spy).toHaveBeenCalled()) };
}
