import {sendError} from './errors';

/** Each fault applies once, to the next valid request with the contract's `operationId`. */
export const createFaults = () => {
  const handlers = new Map();

  const applyFault = (req, res, next) => {
    const {operationId} = req.openapi.schema;
    const handler = handlers.get(operationId);
    handlers.delete(operationId);
    return handler ? handler(req, res, next) : next();
  };

  /** `handler` is Express middleware that runs before the route. */
  const interceptRequest = (operationId, handler) => {
    handlers.set(operationId, handler);
  };

  const controls = {
    interceptRequest,

    /** Resolves when the request arrives, to a function that lets it continue. */
    delayRequest: operationId =>
      new Promise(resolve => interceptRequest(operationId, (_req, _res, next) => resolve(next))),

    dropRequest: operationId => interceptRequest(operationId, req => req.socket.destroy()),

    /** Closes the connection after the request has taken effect. */
    dropResponse: operationId =>
      interceptRequest(operationId, (req, res, next) => {
        res.end = () => req.socket.destroy();
        next();
      }),

    /** `code` is one of the contract's error codes. */
    refuseRequest: (operationId, code, options) =>
      interceptRequest(operationId, (_req, res) => sendError(res, code, options)),
  };

  return {applyFault, controls};
};
