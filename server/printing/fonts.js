import { createRequire } from 'node:module';
import { GlobalFonts } from '@napi-rs/canvas';

const { resolve } = createRequire(import.meta.url);

// The fonts come from packages, so a server with none installed prints the same sheet.
GlobalFonts.registerFromPath(resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'), 'Sheet');
GlobalFonts.registerFromPath(resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'), 'SheetBold');
GlobalFonts.registerFromPath(resolve('@expo-google-fonts/kalam/400Regular/Kalam_400Regular.ttf'), 'SheetPen');

// The pen's font also has Devanagari, for outlet names.
export const REGULAR = 'Sheet, SheetPen';
export const BOLD = 'SheetBold, SheetPen';
export const PEN = 'SheetPen';
