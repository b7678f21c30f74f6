// Fails if an exported phone bundle contains development or browser code, and prints its size.
import { readdirSync, readFileSync, statSync } from 'node:fs';

const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|e2e)\/|node_modules\/(react-native-web|react-dom)\/|\.test\.tsx?$/;

for (const platform of ['ios', 'android']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const bundlePath = `${directory}/${readdirSync(directory).find((name) => name.endsWith('.hbc'))}`;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(
      `the ${platform} source map does not list sources relative to the project root`,
    );
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains: ${forbiddenSources.join(', ')}`);
  }
  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sizeMb} MB, ${sources.length} modules, none from dev/ or react-native-web`,
  );
}
