import { countBy, groupBy, mapValues, sumBy } from 'es-toolkit';
import { isLiked, type RatedTitle } from '@/domain/policies/pick/pickScore';
import { sumVotes, type TitleFeatures, type PickIndex, type Segment } from './pickIndex';

/** A history imported from a films-only service must not rule out series. */
const MIN_LIFT = 0.25;

interface SegmentAffinities {
  /** From the viewer's preference for an age of title, and for movies or series. */
  ageAndType: number[];
  /** From the viewer's preference for widely known or little-known titles. */
  voteCount: number[];
}

/** Each bucket is twice as long as the previous one: 0 years old, 1 to 2, 3 to 6, 7 to 14. */
function getAgeBucket(year: number | undefined, currentYear: number): number {
  return year === undefined ? -1 : Math.floor(Math.log2(1 + Math.max(0, currentYear - year)));
}

/**
 * Multipliers for each of `segments`. Each is a lift: the number of titles that the viewer likes in
 * a bucket, over the number expected from that bucket's share of all votes.
 */
export function getSegmentAffinities(
  { segments }: PickIndex,
  rated: readonly RatedTitle<TitleFeatures>[],
  currentYear: number,
): SegmentAffinities {
  const liked = rated.filter(isLiked);
  const likesBySegment = countBy(liked, ({ title }) => title.segmentIndex);
  const likesPerVote = liked.length / sumVotes(segments);

  function getLifts(getBucket: (segment: Segment) => string | number): number[] {
    const lifts = mapValues(groupBy(segments, getBucket), (bucket) => {
      const likeCount = sumBy(bucket, ({ index }) => likesBySegment[index] ?? 0);
      return (likeCount + 1) / (likesPerVote * sumVotes(bucket) + 1);
    });
    return segments.map((segment) => Math.max(MIN_LIFT, lifts[getBucket(segment)] ?? 1));
  }

  const ageLifts = getLifts(({ year }) => getAgeBucket(year, currentYear));
  const typeLifts = getLifts(({ type }) => type);
  return {
    ageAndType: ageLifts.map((ageLift, index) => ageLift * (typeLifts[index] ?? 1)),
    voteCount: getLifts(({ voteBucket }) => voteBucket),
  };
}
