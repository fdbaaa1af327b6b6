/** Copies the fonts that postcards are printed in from their npm packages into the server. */
import { copyFileSync } from 'node:fs';
import path from 'node:path';

const FONT_MODULES = [
  '@expo-google-fonts/caveat/500Medium/Caveat_500Medium.ttf',
  '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf',
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
];
const OUTPUT_DIRECTORY = path.join(__dirname, '../src/waypost/postcards/print_fonts');

for (const fontModule of FONT_MODULES) {
  copyFileSync(require.resolve(fontModule), path.join(OUTPUT_DIRECTORY, path.basename(fontModule)));
}
