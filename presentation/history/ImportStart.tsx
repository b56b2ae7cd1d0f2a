import folderIcon from 'ionicons/dist/svg/folder-open-outline.svg';
import openIcon from 'ionicons/dist/svg/open-outline.svg';
import type { ReactNode } from 'react';
import { formatLimit } from '@/domain/history/historyLimits';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { MenuRow } from '../components/MenuRow';
import { ProblemCard } from '../components/ProblemCard';
import { Column } from '../components/Stacks';
import { usePorts } from '../di/AppPorts';
import { FilmReel } from '../drawings/FilmReel';
import { MenuGroup } from '../components/MenuGroup';
import { Footnote } from './Footnote';
import { Introduction } from './Introduction';
import { StepLayout } from './StepLayout';

const SOURCES = [
  {
    name: 'Letterboxd',
    instructions: 'Settings, Data, Export your data. Bring the ZIP or any CSV in it.',
    url: 'https://letterboxd.com/settings/data/',
  },
  {
    name: 'IMDb',
    instructions: 'Choose Export on your ratings, watchlist or any list. Bring the CSV.',
    url: 'https://www.imdb.com/list/ratings/',
  },
  {
    name: 'Trakt',
    instructions: 'Settings, Data, Export. Bring the ZIP or any JSON file in it.',
    url: 'https://trakt.tv/settings/data',
  },
];

const LIMITS = `Up to ${formatLimit('bytes')} (${formatLimit('unzippedBytes')}), ${formatLimit('rows')} and ${formatLimit('titles')} at a time.`;

interface Props {
  errorMessage: string | undefined;
  onPickFiles: () => void;
}

export function ImportStart({ errorMessage, onPickFiles }: Props): ReactNode {
  const { device } = usePorts();
  return (
    <StepLayout
      footer={
        <>
          <ProblemCard message={errorMessage} />
          <Button label="Choose files" icon={folderIcon} onPress={onPickFiles} />
        </>
      }
    >
      <Introduction
        artwork={<FilmReel width={216} />}
        headline="Bring your history"
        detail="Everything you’ve watched, rated and saved, with its dates. You see a preview first."
      />
      <Column gap="md">
        <MenuGroup title="Get your file from">
          {SOURCES.map(({ name, instructions, url }) => (
            <MenuRow
              key={name}
              role="link"
              label={name}
              detail={instructions}
              trailing={<Icon glyph={openIcon} size={18} tone="muted" />}
              onPress={() => void device.openLink(url)}
            />
          ))}
        </MenuGroup>
        <Footnote>A Houselights export works too. {LIMITS}</Footnote>
      </Column>
    </StepLayout>
  );
}
