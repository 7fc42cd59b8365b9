/** Prints the usage line of the npm script `scriptName` and exits with code 2. */
export function exitWithUsage(scriptName: string, parameters: string): never {
  console.error(`Usage: npm run ${scriptName} -- ${parameters}`);
  process.exit(2);
}
