// The server's log. It tells what failed and where, and never what an athlete sent.
import pino from 'pino';

// An error's message can quote an address, a token or a row, so only its kind and place are kept.
const withoutMessage = (error) => ({
  type: error.name,
  code: error.code,
  status: error.status,
  frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm),
});

export const createLog = (destination) =>
  pino(
    {
      serializers: { err: withoutMessage },
      hooks: {
        // Without a message of ours, pino and Fastify would use the error's.
        logMethod([first, message, ...rest], write) {
          const error = first instanceof Error ? first : first?.err;
          const isErrorsOwn = error && (!message || message === error.message);
          write.call(this, first, isErrorsOwn ? 'failed' : message, ...rest);
        },
      },
    },
    destination,
  );
