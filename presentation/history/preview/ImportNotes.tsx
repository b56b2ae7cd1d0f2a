import calendarIcon from 'ionicons/dist/svg/calendar-clear-outline.svg';
import noteIcon from 'ionicons/dist/svg/create-outline.svg';
import hiddenIcon from 'ionicons/dist/svg/eye-off-outline.svg';
import shieldIcon from 'ionicons/dist/svg/shield-checkmark-outline.svg';
import starIcon from 'ionicons/dist/svg/star-half-outline.svg';
import walletIcon from 'ionicons/dist/svg/wallet-outline.svg';
import type { ReactNode } from 'react';
import { MAX_PRIVATE_NOTE_LENGTH } from '@/domain/entities/libraryEntry';
import type { ImportPlan } from '@/domain/history/planImport';
import type { ImportSummary } from '@/domain/history/summarizeImport';
import { countOf } from '@/domain/policies/wording';
import { Icon } from '../../components/Icon';
import { MenuGroup } from '../../components/MenuGroup';
import { DetailRow } from '../DetailRow';

interface Props {
  plan: ImportPlan;
  summary: ImportSummary;
}

export function ImportNotes({ plan, summary }: Props): ReactNode {
  const { roundedCount, undatedCount, noteCount, truncatedNoteCount } = summary;
  const existingCount = plan.updatedEntries.length + plan.unchangedCount;
  const notes = [
    {
      count: roundedCount,
      icon: starIcon,
      label: `${countOf(roundedCount, 'rating')} rounded up`,
      detail:
        'Half stars and ten-point scores round up to whole stars. Exports keep your original score.',
    },
    {
      count: undatedCount,
      icon: calendarIcon,
      label: `${countOf(undatedCount, 'title')} with no watched date`,
      detail: 'The file doesn’t say when you watched, so the date stays empty.',
    },
    {
      count: existingCount,
      icon: shieldIcon,
      label: `${countOf(existingCount, 'title')} already in your library`,
      detail: 'Whatever you set in Houselights stays as it is.',
    },
    {
      count: noteCount,
      icon: noteIcon,
      label: countOf(noteCount, 'private note'),
      detail:
        truncatedNoteCount > 0
          ? `A note holds ${MAX_PRIVATE_NOTE_LENGTH} characters, so we shorten ${countOf(truncatedNoteCount, 'long review')}.`
          : 'Your reviews and notes come along, for your eyes only.',
    },
    {
      count: plan.subscriptions.length,
      icon: walletIcon,
      label: countOf(plan.subscriptions.length, 'subscription'),
      detail: 'With prices, renewal dates and reminders.',
    },
    {
      count: plan.hiddenTitles.length,
      icon: hiddenIcon,
      label: countOf(plan.hiddenTitles.length, 'hidden title'),
      detail: 'Pick for Me won’t offer what you hid.',
    },
  ].filter(({ count }) => count > 0);
  if (notes.length === 0) return null;

  return (
    <MenuGroup title="Good to know">
      {notes.map(({ icon, label, detail }) => (
        <DetailRow
          key={label}
          label={label}
          detail={detail}
          leading={<Icon glyph={icon} size={22} tone="muted" />}
        />
      ))}
    </MenuGroup>
  );
}
