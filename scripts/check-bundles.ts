import licences from "@assets/licences.json";

import { exportPhoneBundles, getPackageDirectories, type PhoneBundle } from "./phone-bundles";

const FORBIDDEN_PATH =
  /^(dev|test|bench|scripts|server)\/|\.test\.tsx?$|node_modules\/(pdfjs-dist|react-native-web|react-dom|ws|pino)\//;
const OWN_PATH = /^(index\.tsx$|app\/|src\/)/;
const NETWORK_CALL =
  /\bfetch\(|\bXMLHttpRequest\b|\bEventSource\b|\bnew WebSocket\b|\bdownloadFileAsync\b|["'`]https?:\/\//;
const SYNC_SOCKET_PATH = "src/services/sync/web-socket-factory.ts";

function findProblems({ platform, modules }: PhoneBundle): string[] {
  const networkPaths = modules
    .filter(({ path, source }) => OWN_PATH.test(path) && NETWORK_CALL.test(source))
    .map(({ path }) => path);
  const problems = modules.filter(({ path }) => FORBIDDEN_PATH.test(path)).map(({ path }) => `contains ${path}`);
  if (networkPaths.join() !== SYNC_SOCKET_PATH) {
    problems.push(`uses the network in [${networkPaths.join(", ")}]; expected only ${SYNC_SOCKET_PATH}`);
  }
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}

function findUnlistedPackages(bundles: PhoneBundle[]): string[] {
  const listedNames = new Set(licences.map(({ name }) => name));
  return [...getPackageDirectories(bundles).keys()]
    .filter((name) => !listedNames.has(name))
    .map((name) => `${name} is missing from assets/licences.json; run "npm run licences:generate"`);
}

const bundles = exportPhoneBundles();
for (const { platform, byteCount, modules } of bundles) {
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${modules.length} modules`);
}
for (const problem of [...bundles.flatMap(findProblems), ...findUnlistedPackages(bundles)]) {
  console.error(problem);
  process.exitCode = 1;
}
