import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { runMain } from './processes';

const MODULES_DIRECTORY = 'modules';

const PLATFORMS = [
  {
    platform: 'apple',
    language: 'swift',
    extension: '.swift',
    className: 'StoreBilling::StoreBillingModule',
  },
  {
    platform: 'android',
    language: 'kotlin',
    extension: '.kt',
    className: 'app.naptide.storebilling.StoreBillingModule',
  },
];

/** The parser marks unexpected text as `ERROR`, and inserts an empty node for a missing token. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  return node.kind() === 'ERROR' || node.text() === '' ? [node] : node.children().flatMap(findSyntaxErrors);
}

function checkSyntax(language: string, extension: string) {
  const files = readdirSync(MODULES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(MODULES_DIRECTORY, name));
  if (files.length === 0) throw new Error(`${MODULES_DIRECTORY} has no ${extension} file`);
  for (const file of files) {
    const [error] = findSyntaxErrors(parse(language, readFileSync(file, 'utf8')).root());
    if (error) throw new Error(`${file}:${error.range().start.line + 1} has a syntax error`);
  }
}

function checkAutolinking(platform: string, className: string) {
  const output = execFileSync('expo-modules-autolinking', ['resolve', '--platform', platform, '--json']);
  if (!output.includes(JSON.stringify(className)))
    throw new Error(`Autolinking for ${platform} does not find ${className}`);
}

runMain(async () => {
  registerDynamicLanguage({ kotlin, swift });
  for (const { platform, language, extension, className } of PLATFORMS) {
    checkSyntax(language, extension);
    checkAutolinking(platform, className);
    console.log(`${platform}: the ${language} sources parse, and autolinking finds ${className}`);
  }
});
