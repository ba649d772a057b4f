/** Returns the import's reporter, which passes each line of its report to `writeLine`. */
export function createReporter(writeLine = () => {}) {
  return {
    reportProgress: (message) => writeLine(message),
    reportSkip: (location, reason) => writeLine(`${location}: skipped: ${reason}`),
    reportWarning: (location, message) => writeLine(`${location}: warning: ${message}`),
  };
}
