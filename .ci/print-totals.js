// Prints "N passed, N failed" from the Jest and Playwright reports. Usage: print-totals.js EXIT_CODE
const { existsSync, readFileSync } = require('node:fs');

function readReport(runner) {
  const path = `${runner}-report.json`;
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : undefined;
}

const jest = readReport('jest');
const playwright = readReport('playwright');
const passedCount = (jest?.numPassedTests ?? 0) + (playwright?.stats.expected ?? 0);
const failedTestCount = (jest?.numFailedTests ?? 0) + (playwright?.stats.unexpected ?? 0);

// A failure outside the tests, such as a lint or export error, counts as one.
const hasCommandFailed = process.argv[2] !== '0';
const failedCount = hasCommandFailed ? Math.max(failedTestCount, 1) : failedTestCount;

console.log(`${passedCount} passed, ${failedCount} failed`);
