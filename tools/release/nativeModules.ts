import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { installed, MOBILE, PLATFORMS, reactNative, run, type Platform } from './run';

interface Package {
  name: string;
  path: string;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

type Autolinked = Record<string, { platforms: Record<Platform, object | null> }>;

/** The app's dependencies that carry native code. */
export function nativeLibraries(): Package[] {
  const dependencies: Package[] = JSON.parse(
    run('npm', 'query', '[name="@tidyround/mobile"] > .prod'),
  );
  return dependencies
    .filter(({ name }) => name !== 'react-native')
    .filter(library => readdirSync(library.path).some(file => file.endsWith('.podspec')));
}

export function checkAutolinking(libraries: Package[]): string {
  const linked: Autolinked = JSON.parse(reactNative('config')).dependencies;
  for (const { name } of libraries) {
    for (const platform of PLATFORMS) {
      assert(linked[name]?.platforms[platform], `${name} is not linked on ${platform}`);
    }
  }
  return `Autolinking: ${libraries.length} libraries on both platforms`;
}

export function checkCodegen(libraries: Package[], folder: string): string {
  const script = installed('react-native/scripts/generate-codegen-artifacts.js');
  const specs = libraries.flatMap(({ codegenConfig: spec }) =>
    spec && !spec.includesGeneratedCode ? spec.name : [],
  );
  for (const platform of PLATFORMS) {
    const output = path.join(folder, `codegen-${platform}`);
    run(process.execPath, script, '-p', MOBILE, '-t', platform, '-o', output);
    const written = readdirSync(output, { recursive: true }).join('\n');
    const missing = specs.filter(spec => !written.includes(spec));
    assert(missing.length === 0, `Codegen wrote nothing on ${platform} for ${missing.join(', ')}`);
  }
  return `Codegen: ${specs.length} libraries on both platforms`;
}
