import type { Event, Stackframe } from '@bugsnag/expo';

const ERROR_CLASS_PATTERN = /^\w*(Error|Exception)$/;
/** Matches constants such as `SQLITE_FULL` and `ERR_NETWORK`. */
const ERROR_CODE_PATTERN = /^[A-Z][A-Z\d_]+$/;
const SCRIPT_FILE_PATTERN = /\.(bundle|jsbundle|[cm]?[jt]sx?)\b/;

/**
 * Reduces an error and each of its causes to a class, a code and stack frames. Any message can
 * contain the user's text: that of a failed query lists its parameters.
 */
export function redactEvent(event: Event): void {
  const messages = event.errors.map((error) => error.errorMessage).join('\n');
  const codes = listErrorCodes(event.originalError);

  event.errors.forEach((error, index) => {
    error.errorMessage = codes[index] ?? '[REDACTED]';
    error.stacktrace = error.stacktrace.filter((frame) => isCodeFrame(frame, messages));
    // The class of a thrown plain object is its `name` property.
    if (!ERROR_CLASS_PATTERN.test(error.errorClass)) error.errorClass = 'Error';
  });
}

/** Returns the code of `error` and of each cause, in the order of `Event.errors`. */
function listErrorCodes(error: unknown): (string | null)[] {
  if (typeof error !== 'object' || error === null) return [];
  const { code, cause }: { code?: unknown; cause?: unknown } = error;
  const isConstant = typeof code === 'string' && ERROR_CODE_PATTERN.test(code);
  return [isConstant ? code : null, ...listErrorCodes(cause)];
}

/**
 * A stack starts with the message, so Bugsnag parses a message line such as "at 10:30 a train
 * leaves" as a frame. A real frame has a position in a script, which no message contains.
 */
function isCodeFrame({ file, lineNumber, columnNumber }: Stackframe, messages: string): boolean {
  if (lineNumber === undefined || columnNumber === undefined) return false;
  const positionPattern = new RegExp(`:0*${lineNumber}:0*${columnNumber}`);
  return SCRIPT_FILE_PATTERN.test(file) && !positionPattern.test(messages);
}
