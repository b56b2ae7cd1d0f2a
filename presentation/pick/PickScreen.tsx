import { useState, type ReactNode } from 'react';
import { Button } from '../components/Button';
import { OfflineNotice } from '../components/Notice';
import { Gutters, Screen, ScrollBody } from '../components/Screen';
import { HEIGHT, SPACE } from '../constants/metrics';
import { useBottomInset, useColumn, useLayout } from '../hooks/useLayout';
import { RateSheet } from '../ratings/RateSheet';
import { Beam } from './Beam';
import { NothingToPick } from './NothingToPick';
import { PickControls } from './PickControls';
import { Stage, StageSkeleton } from './Stage';
import { planStage, type StagePlan } from './stagePlan';
import { usePick, type PickModel } from './usePick';

const MAX_WIDTH = 900;

function Outcome({ model, plan }: { model: PickModel; plan: StagePlan }): ReactNode {
  const { answers, pool, setSource, invitesRatings } = model;
  if (answers) return <Stage answers={answers} plan={plan} invitesRatings={invitesRatings} />;
  if (pool.shortlist()) return <NothingToPick model={model} compact={plan.shape === 'squat'} />;
  if (!pool.retry) return <StageSkeleton plan={plan} />;
  return (
    <OfflineNotice
      headline="New picks need a connection"
      detail="We can still choose from your watchlist."
      onRetry={pool.retry}
    >
      <Button kind="link" label="Pick from my watchlist" onPress={() => setSource('watchlist')} />
    </OfflineNotice>
  );
}

export function PickScreen(): ReactNode {
  const model = usePick();
  const { answers, invitesRatings } = model;
  const { screenWidth } = useLayout();
  const column = useColumn(MAX_WIDTH);
  const [bodyHeight, setBodyHeight] = useState(0);

  const paddingBottom = useBottomInset() + SPACE.md;
  const taken = SPACE.xs + paddingBottom + (invitesRatings ? HEIGHT.control : 0);
  const plan = planStage(column.width, bodyHeight - taken);
  const beamWidth = plan.shape === 'wide' ? 2 * column.margin + plan.coverWidth : screenWidth;

  return (
    <Screen title="Pick for Me">
      {answers && <Beam litId={answers.card.imdbId} width={beamWidth} />}
      <Gutters maxWidth={MAX_WIDTH}>
        <PickControls {...model} />
      </Gutters>
      <ScrollBody
        maxWidth={MAX_WIDTH}
        onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
        contentContainerStyle={{ flexGrow: 1, gap: 0, paddingTop: SPACE.xs, paddingBottom }}
      >
        {bodyHeight > 0 && <Outcome model={model} plan={plan} />}
      </ScrollBody>
      {answers?.given === 'watched' && (
        <RateSheet card={answers.card} onClose={answers.finishRating} />
      )}
    </Screen>
  );
}
