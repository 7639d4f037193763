import pino from 'pino';
import pinoHttp from 'pino-http';

// Omits the message: Drizzle's holds the bound parameters, and an SMTP reply holds the address.
const serializeError = error => ({
  type: error.constructor.name,
  code: error.code,
  responseCode: error.responseCode,
  stack: error.stack?.match(/(?<=^ {4}at ).+/gm),
  cause: error.cause && serializeError(error.cause),
});

export const createLogger = destination => pino({serializers: {err: serializeError}}, destination);

/** Logs the route template in place of the URL, and no header, so no client text is logged. */
export const createRequestLogger = logger =>
  pinoHttp({
    logger,
    wrapSerializers: false,
    customLogLevel: (_req, res) => (res.statusCode >= 500 ? 'error' : 'info'),
    serializers: {
      err: serializeError,
      req: ({id, method}) => ({id, method}),
      res: ({req, statusCode}) => ({
        route: req.openapi?.expressRoute ?? req.route?.path,
        statusCode,
      }),
    },
  });
