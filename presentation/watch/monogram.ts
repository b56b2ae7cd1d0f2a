import type { StreamingService } from '@/domain/entities/service';

/** For services that the operator gave no colour. None is green, which means "yours". */
const SPARE_COLOURS = ['#B3261E', '#1F5FBF', '#5B3FC4', '#0F565C', '#8A3B12', '#8E2A63', '#3D3D46'];

export function monogramOf(name: string): string {
  const [first = ''] = name.trim();
  return first.toUpperCase() + (name.endsWith('+') ? '+' : '');
}

function luminance(hex: string): number {
  const channel = (at: number): number => (parseInt(hex.slice(at, at + 2), 16) / 255) ** 2.2;
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

/** Above this, black has more contrast than white. */
const MID_LUMINANCE = 0.179;

export function markColours({ name, colour }: Pick<StreamingService, 'name' | 'colour'>): {
  fill: string;
  ink: string;
} {
  const seed = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const fill = colour ?? SPARE_COLOURS[seed % SPARE_COLOURS.length] ?? '#3D3D46';
  return { fill, ink: luminance(fill) > MID_LUMINANCE ? '#000000' : '#FFFFFF' };
}
