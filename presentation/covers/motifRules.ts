import type { Genre } from '@/domain/entities/genre';
import type { MotifName } from './motifs';

interface MotifRule {
  /** The title must have all of these. */
  genres: readonly Genre[];
  /** The title must have none of these. */
  unless?: readonly Genre[];
  name?: RegExp;
  /** The weight of each scene of `motifs` in the draw. A more specific rule weighs more. */
  weight: number;
  motifs: readonly MotifName[];
}

const SPACE_WORDS = /\b(star|space|planet|galax|mars|martian|moon|alien)|stellar/i;

// prettier-ignore
export const MOTIF_RULES: readonly MotifRule[] = [
  { genres: ['Action'], weight: 2, motifs: ['burst', 'blaze'] },
  { genres: ['Action'], weight: 4, motifs: ['chase'], unless: ['Adventure', 'Drama', 'Fantasy'] },
  { genres: ['Action', 'Crime'], weight: 2, motifs: ['chase', 'target'] },
  { genres: ['Action', 'Sci-Fi'], weight: 4, motifs: ['flight', 'skyline', 'blaze', 'burst'] },
  { genres: ['Action', 'Thriller'], weight: 2, motifs: ['chase'] },
  { genres: ['Adventure'], weight: 4, motifs: ['peaks', 'dunes', 'woods'] },
  { genres: ['Adventure'], weight: 3, motifs: ['journey', 'tide'], unless: ['Sci-Fi'] },
  { genres: ['Adventure', 'Fantasy'], weight: 10, motifs: ['spires', 'heraldry'], unless: ['Sci-Fi', 'Comedy'] },
  { genres: ['Adventure', 'Sci-Fi'], weight: 16, motifs: ['orbit'], unless: ['Action', 'Fantasy'] },
  { genres: ['Animation'], weight: 6, motifs: ['balloons', 'creatures', 'magic'], unless: ['Action', 'Horror', 'Thriller'] },
  { genres: ['Biography'], weight: 2, motifs: ['profile', 'stairs', 'solitude'] },
  { genres: ['Comedy'], weight: 4, motifs: ['caper'] },
  { genres: ['Comedy'], weight: 3, motifs: ['balloons', 'everyday'], unless: ['Action', 'Animation'] },
  { genres: ['Crime'], weight: 5, motifs: ['underworld', 'skyline', 'noir', 'door', 'clue'] },
  { genres: ['Documentary'], weight: 3, motifs: ['eye', 'peaks', 'tide', 'profile', 'camera', 'globe', 'monument'] },
  { genres: ['Documentary'], weight: 1, motifs: ['solitude'] },
  { genres: ['Drama'], weight: 1, motifs: ['solitude', 'door', 'stairs', 'profile', 'tide'] },
  { genres: ['Family'], weight: 3, motifs: ['balloons', 'creatures', 'tide'] },
  { genres: ['Fantasy'], weight: 5, motifs: ['magic', 'potion', 'woods', 'door', 'eclipse'], unless: ['Sci-Fi'] },
  { genres: ['Film-Noir'], weight: 10, motifs: ['noir', 'skyline'] },
  { genres: ['Game Show'], weight: 48, motifs: ['prize', 'broadcast', 'stage'] },
  { genres: ['History'], weight: 4, motifs: ['vigil', 'monument', 'stairs', 'profile'] },
  { genres: ['Horror'], weight: 16, motifs: ['haunt'] },
  { genres: ['Horror'], weight: 8, motifs: ['eye', 'door', 'vortex', 'woods', 'slasher'] },
  { genres: ['Music'], weight: 32, motifs: ['record', 'stage'] },
  { genres: ['Musical'], weight: 12, motifs: ['record', 'stage'] },
  { genres: ['Mystery'], weight: 4, motifs: ['puzzle', 'door', 'eye', 'vortex', 'clue', 'woods'] },
  { genres: ['News'], weight: 32, motifs: ['globe', 'chat', 'monument'] },
  { genres: ['Reality'], weight: 16, motifs: ['broadcast', 'camera', 'eye', 'everyday'] },
  { genres: ['Romance'], weight: 8, motifs: ['embrace', 'valentine'] },
  { genres: ['Sci-Fi'], weight: 8, motifs: ['science', 'monolith', 'eclipse', 'vortex'] },
  { genres: ['Sci-Fi'], weight: 8, motifs: ['pulp', 'eye'], unless: ['Action'] },
  { genres: ['Sci-Fi'], weight: 64, motifs: ['orbit'], name: SPACE_WORDS },
  { genres: ['Short'], weight: 1, motifs: ['camera'] },
  { genres: ['Sport'], weight: 16, motifs: ['arena', 'stairs', 'blaze'] },
  { genres: ['Talk Show'], weight: 48, motifs: ['chat', 'broadcast', 'skyline'] },
  { genres: ['Thriller'], weight: 4, motifs: ['puzzle', 'vortex', 'noir', 'stairs', 'target', 'eye'] },
  { genres: ['War'], weight: 6, motifs: ['front'] },
  { genres: ['War'], weight: 2, motifs: ['vigil', 'profile'] },
  { genres: ['Western'], weight: 48, motifs: ['frontier', 'dunes'] },
];
