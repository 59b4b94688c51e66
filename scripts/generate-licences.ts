import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { PROJECT_DIRECTORY } from "@dev/paths";

import { exportPhoneBundles, getPackageDirectories } from "./phone-bundles";

function readLicence([name, relativeDirectory]: [string, string]): { name: string; licence: string; text: string } {
  const directory = join(PROJECT_DIRECTORY, relativeDirectory);
  const { license } = JSON.parse(readFileSync(join(directory, "package.json"), "utf8"));
  const texts = readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName))
    .map((fileName) => readFileSync(join(directory, fileName), "utf8").replaceAll("\r", "").trim());
  return { name, licence: license, text: texts.join("\n\n") };
}

const licences = [...getPackageDirectories(exportPhoneBundles())].map(readLicence);
licences.sort((first, second) => first.name.localeCompare(second.name, "en"));
writeFileSync(join(PROJECT_DIRECTORY, "assets/licences.json"), `${JSON.stringify(licences, null, 2)}\n`);
console.log(`Wrote ${licences.length} licences`);
